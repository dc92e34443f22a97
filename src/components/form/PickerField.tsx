import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touch } from '../Touch';
import { Field, fieldFrame, type FieldProps } from './Field';

interface Props extends FieldProps {
  icon: IconName;
  text: string;
  renderPicker(close: () => void): ReactNode;
}

/** Shows a value, and opens a picker for it when pressed. */
export function PickerField({ icon, text, renderPicker, ...field }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  function toggle(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }
  return (
    <Field {...field}>
      <Touch
        label={field.label}
        aria-valuetext={text}
        aria-expanded={isOpen}
        onPress={toggle}
        className={`${fieldFrame(field.error)} gap-3 px-4 py-3`}
      >
        <Icon name={icon} size={20} />
        <Text className="flex-1">{text}</Text>
        <Icon name={isOpen ? 'expand-less' : 'expand-more'} color="soft" />
      </Touch>
      {isOpen && renderPicker(() => setIsOpen(false))}
    </Field>
  );
}
