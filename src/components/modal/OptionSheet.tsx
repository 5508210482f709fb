import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from '../Card';
import { Icon, type IconName } from '../Icon';
import { ListRow } from '../ListRow';
import type { ModalProps } from './AppModal';
import { BottomSheet } from './BottomSheet';

export interface Option<TValue extends string> {
  value: TValue;
  title: string;
  subtitle?: string;
  /** Marks an option that is an action. */
  icon?: IconName;
}

interface OptionListProps<TValue extends string> {
  options: Option<TValue>[];
  selectedValue?: string | null;
  onSelect: (value: TValue) => void;
}

export function OptionList<TValue extends string>({
  options,
  selectedValue,
  onSelect,
}: OptionListProps<TValue>): ReactNode {
  return (
    <View>
      {options.map(({ value, title, subtitle, icon }, index) => (
        <Fragment key={value}>
          {index > 0 && <Divider />}
          <ListRow
            icon={icon}
            title={title}
            subtitle={subtitle}
            isSelected={value === selectedValue}
            trailing={value === selectedValue ? <Icon name="check-circle" color="link" /> : null}
            onPress={() => onSelect(value)}
          />
        </Fragment>
      ))}
    </View>
  );
}

/** A picker for a short list; selecting closes it. */
export function OptionSheet<TValue extends string>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionListProps<TValue> & ModalProps & { title: string }): ReactNode {
  const selectAndClose = (value: TValue): void => {
    onSelect(value);
    sheetProps.onClose();
  };
  return (
    <BottomSheet {...sheetProps}>
      <OptionList options={options} selectedValue={selectedValue} onSelect={selectAndClose} />
    </BottomSheet>
  );
}
