import { yupResolver } from '@hookform/resolvers/yup';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import type { Control, FieldErrors, FieldPath, FieldPathValue } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import { formatDegrees, splitCoordinatePair } from '../domain/coordinateText';
import type { Axis } from '../domain/coordinateText';
import { createPlace, findPlaceById, formatDeletionEffect } from '../domain/places';
import {
  applyPlaceFormValues,
  createPlaceSchema,
  parsePin,
  toPlaceFormValues,
} from '../domain/placeSchema';
import type { PlaceFormValues } from '../domain/placeSchema';
import type { Coordinate, Place } from '../domain/types';
import { selectPlaces } from '../store/selectors/placeSelectors';
import { selectAllTasks } from '../store/selectors/taskSelectors';
import { deletePlace, savePlace } from '../store/thunks/placeThunks';
import { useAppSelector } from './useAppStore';
import { useDialog } from './useDialog';
import { useEditorSubmit } from './useEditorSubmit';

type SetField = <Field extends FieldPath<PlaceFormValues>>(
  field: Field,
  value: FieldPathValue<PlaceFormValues, Field>,
) => void;

export interface PlaceForm {
  isNew: boolean;
  control: Control<PlaceFormValues>;
  values: PlaceFormValues;
  errors: FieldErrors<PlaceFormValues>;
  pin: Coordinate | null;
  otherPlaces: Place[];
  saveError: string | null;
  setField: SetField;
  setKind: (kind: PlaceFormValues['kind']) => void;
  setPin: (pin: Coordinate | null) => void;
  setDegreesText: (axis: Axis, text: string) => void;
  /** Spreads a "latitude, longitude" pair in either field over both. */
  splitPastedPair: () => void;
  submitPlace: () => void;
  confirmDeletion: () => void;
}

const DEFAULT_ICONS = { physical: 'pin', online: 'online' } as const;

export function usePlaceForm(placeId: string | undefined): PlaceForm {
  const showDialog = useDialog();
  const places = useAppSelector(selectPlaces);
  const tasks = useAppSelector(selectAllTasks);
  const [initialPlace] = useState(
    () => findPlaceById(places, placeId ?? null) ?? createPlace({ id: createUuid(), name: '' }),
  );
  const otherPlaces = places.filter((place) => place.id !== initialPlace.id);
  const defaultValues = toPlaceFormValues(initialPlace);

  const { control, getValues, handleSubmit, setValue, trigger } = useForm({
    defaultValues,
    resolver: yupResolver(createPlaceSchema(otherPlaces)),
  });
  const { errors, isDirty, isSubmitted } = useFormState({ control });
  const { saveError, commitAndClose } = useEditorSubmit(isDirty);
  const values = { ...defaultValues, ...useWatch({ control }) };

  const setField: SetField = (field, value) => {
    setValue(field, value, { shouldDirty: true });
    // The coordinate fields are validated together, so any change checks the whole form.
    if (isSubmitted) void trigger();
  };

  function setKind(kind: PlaceFormValues['kind']): void {
    if (values.icon === DEFAULT_ICONS[values.kind]) setField('icon', DEFAULT_ICONS[kind]);
    setField('kind', kind);
  }

  function setCoordinateTexts({ latitude, longitude }: Record<Axis, string>): void {
    setField('latitude', latitude);
    setField('longitude', longitude);
  }

  function splitPastedPair(): void {
    const pair =
      splitCoordinatePair(getValues('latitude')) ?? splitCoordinatePair(getValues('longitude'));
    if (pair) setCoordinateTexts(pair);
  }

  function setDegreesText(axis: Axis, text: string): void {
    // A pair that is typed key by key is split once it is complete: on blur or on save.
    const isPaste = Math.abs(text.length - values[axis].length) > 1;
    setField(axis, text);
    if (isPaste) splitPastedPair();
  }

  function submitPlace(): void {
    splitPastedPair();
    void handleSubmit((validValues) =>
      commitAndClose(
        savePlace(applyPlaceFormValues(initialPlace, validValues)),
        `Saved: ${validValues.name}`,
      ),
    )();
  }

  async function confirmDeletion(): Promise<void> {
    const placeTasks = tasks.filter((task) => task.placeId === initialPlace.id);
    const isConfirmed = await showDialog({
      icon: Trash,
      title: `Delete ${initialPlace.name}?`,
      message: formatDeletionEffect(placeTasks),
      confirmLabel: placeTasks.length > 0 ? 'Delete and move to Anywhere' : 'Delete',
      isDestructive: true,
    });
    if (isConfirmed)
      await commitAndClose(deletePlace(initialPlace.id), `Deleted: ${initialPlace.name}`);
  }

  return {
    isNew: initialPlace.id !== placeId,
    control,
    values,
    errors,
    pin: parsePin(values),
    otherPlaces,
    saveError,
    setField,
    setKind,
    setPin: (pin) =>
      setCoordinateTexts({
        latitude: formatDegrees(pin?.latitude ?? null),
        longitude: formatDegrees(pin?.longitude ?? null),
      }),
    setDegreesText,
    splitPastedPair,
    submitPlace,
    confirmDeletion,
  };
}
