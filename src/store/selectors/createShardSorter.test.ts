import { generateTasks } from '../../../dev/scenarios/generateTasks';
import { compareStrings } from '../../domain/text';
import { omitTasks, splitIntoShards } from '../taskShards';
import { createShardSorter } from './createShardSorter';

const tasks = generateTasks(500, ['home', 'work'], Date.parse('2027-03-11T10:40:00Z'), 1);
const compareByPlace = (a, b) => compareStrings(a.placeId, b.placeId);
const copyShard = (shard) => [...shard];

test('the order equals that of a stable sort of all shards', () => {
  const shards = splitIntoShards(tasks);

  const sortedTasks = createShardSorter(copyShard, compareByPlace)(shards);

  expect(sortedTasks).toEqual(shards.flat().sort(compareByPlace));
});

test('a change to one shard shows in the next result', () => {
  const sortShards = createShardSorter(copyShard, compareByPlace);
  const shards = splitIntoShards(tasks);
  const expectedTasks = sortShards(shards).filter((task) => task !== tasks[0]);

  expect(sortShards(omitTasks(shards, [tasks[0].id]))).toEqual(expectedTasks);
});

test('a change reads only the changed shard again', () => {
  const getItems = jest.fn(copyShard);
  const sortShards = createShardSorter(getItems, compareByPlace);
  const shards = splitIntoShards(tasks);
  sortShards(shards);
  getItems.mockClear();

  sortShards(omitTasks(shards, [tasks[0].id]));

  expect(getItems).toHaveBeenCalledTimes(1);
});
