import { useState, type ReactNode } from 'react';
import { AppText } from '../AppText';
import { InputBox } from '../form/InputBox';
import type { ModalProps } from './AppModal';
import { BottomSheet } from './BottomSheet';
import { OptionList, type Option } from './OptionSheet';

interface SearchResultsProps {
  findOptions: (query: string) => Option<string>[];
  noResultsText: string;
  selectedValue?: string | null;
  onSelect: (value: string) => void;
}

interface SearchSheetProps extends SearchResultsProps, Pick<ModalProps, 'isVisible' | 'onClose'> {
  title: string;
  searchLabel: string;
}

/** A separate component, so that `findOptions` runs only while the sheet is mounted. */
function SearchResults({
  query,
  findOptions,
  noResultsText,
  ...listProps
}: SearchResultsProps & { query: string }): ReactNode {
  const options = findOptions(query);
  return options.length > 0 ? (
    <OptionList options={options} {...listProps} />
  ) : (
    <AppText color="secondaryText" align="center">
      {noResultsText}
    </AppText>
  );
}

/** A picker for a long list; selecting closes it. */
export function SearchSheet({
  title,
  searchLabel,
  isVisible,
  onClose,
  onSelect,
  ...resultsProps
}: SearchSheetProps): ReactNode {
  const [query, setQuery] = useState('');
  const selectAndClose = (value: string): void => {
    onSelect(value);
    onClose();
  };
  return (
    <BottomSheet
      title={title}
      isVisible={isVisible}
      isFullHeight
      onClose={onClose}
      onHidden={() => setQuery('')}
      toolbar={
        <InputBox
          icon="magnify"
          aria-label={searchLabel}
          placeholder={searchLabel}
          value={query}
          onChangeText={setQuery}
          autoFocus
          autoCorrect={false}
          returnKeyType="search"
        />
      }
    >
      <SearchResults {...resultsProps} query={query} onSelect={selectAndClose} />
    </BottomSheet>
  );
}
