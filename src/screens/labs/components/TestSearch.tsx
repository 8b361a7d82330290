import { cn } from 'heroui-native/utils';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InputBox } from '../../../components/forms/InputBox';
import { Text } from '../../../components/Text';

interface TestSearchProps {
  query: string;
  onChange(query: string): void;
  hasMatches: boolean;
  /** Sets the background of the input. */
  className?: string;
}

export function TestSearch({ query, onChange, hasMatches, className }: TestSearchProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <InputBox
        icon={Search}
        label={t('labs.search')}
        placeholder={t('labs.search')}
        value={query}
        onChangeText={onChange}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        clearButtonMode="while-editing"
        className={cn('gap-2', className)}
      />
      {!hasMatches && query !== '' && (
        <Text tone="muted" className="px-1.5">
          {t('labs.noMatch', { query: query.trim() })}
        </Text>
      )}
    </>
  );
}
