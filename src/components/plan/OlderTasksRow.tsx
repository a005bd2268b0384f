import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { DONE_VISIBLE_DAY_COUNT } from '../../domain/doneTasks';
import { formatCount } from '../../domain/text';
import type { Task } from '../../domain/types';
import { useDialog } from '../../hooks/useDialog';
import { useRunChange } from '../../hooks/useRunChange';
import { useToast } from '../../hooks/useToast';
import { deleteTasks } from '../../store/thunks/taskThunks';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

const AGE_LABEL = `over ${DONE_VISIBLE_DAY_COUNT} days ago`;

/** Stands for the tasks done too long ago to list. Only its button ever deletes them. */
export function OlderTasksRow({ tasks }: { tasks: Task[] }): ReactElement {
  const showDialog = useDialog();
  const showToast = useToast();
  const runChange = useRunChange();
  const title = formatCount(tasks.length, 'older task');

  async function confirmClearing(): Promise<void> {
    const isConfirmed = await showDialog({
      icon: Trash,
      title: `Clear ${title}?`,
      message: `Tasks done ${AGE_LABEL} will be deleted for good, and search won't find them.`,
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { isStored } = await runChange(deleteTasks(tasks.map((task) => task.id)));
    if (isStored) showToast({ message: `Cleared ${title}` });
  }

  return (
    <Card>
      <ListRow
        icon={Archive}
        tone="neutral"
        title={title}
        subtitle={`Done ${AGE_LABEL}`}
        trailing={<Button label="Clear" variant="destructiveLink" onPress={confirmClearing} />}
      />
    </Card>
  );
}
