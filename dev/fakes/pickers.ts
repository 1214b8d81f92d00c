import { useEffect, type ComponentType } from 'react';

import type { ImagePicker, TimeOfDay, TimePickerProps } from '@/shared/adapters/types';

export type ImagePickerOutcome = 'picked' | 'cancelled' | 'undecodable';

export interface FakeImagePicker extends ImagePicker {
  /** The default is `picked`. */
  setOutcome(outcome: ImagePickerOutcome): void;
}

export interface FakeTimePicker {
  Component: ComponentType<TimePickerProps>;
  isOpen(): boolean;
  confirm(value: TimeOfDay): void;
  cancel(): void;
}

export function createFakeImagePicker(): FakeImagePicker {
  let nextOutcome: ImagePickerOutcome = 'picked';
  return {
    setOutcome(outcome) {
      nextOutcome = outcome;
    },
    async pickAvatar() {
      if (nextOutcome === 'cancelled') return null;
      if (nextOutcome === 'undecodable') throw new Error('The image cannot be decoded.');
      const formData = new FormData();
      formData.append('avatar', 'fake JPEG');
      return { uri: 'file:///avatar.jpg', formData };
    },
  };
}

export function createFakeTimePicker(): FakeTimePicker {
  let openProps: TimePickerProps | null = null;

  function getOpenProps(): TimePickerProps {
    if (!openProps) throw new Error('The time picker is not open.');
    return openProps;
  }

  function TimePicker(props: TimePickerProps): null {
    useEffect(() => {
      openProps = props.isOpen ? props : null;
      return () => {
        openProps = null;
      };
    });
    return null;
  }

  return {
    Component: TimePicker,
    isOpen: () => openProps !== null,
    confirm: (value) => getOpenProps().onConfirm(value),
    cancel: () => getOpenProps().onCancel(),
  };
}
