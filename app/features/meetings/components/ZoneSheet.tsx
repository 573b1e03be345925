import Search from 'lucide-react-native/icons/search';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/Button';
import { OptionRow } from '@/components/OptionRow';
import { Gutter, Paragraph } from '@/components/Paragraph';
import { Sheet } from '@/components/Sheet';
import { Spinner } from '@/components/Spinner';
import { TextField } from '@/components/TextField';
import { useCommonTexts } from '@/core/i18n/common-texts';
import { useErrorTexts } from '@/core/i18n/error-texts';
import { useSession } from '@/core/session';
import { useTypedSearch } from '@/core/use-typed-search';
import { zoneLabel } from '../days';
import { useMeetingTexts } from '../texts';

export function ZoneSheet({ onChoose, onClose }: { onChoose: (name: string) => void; onClose: () => void }) {
  const t = useMeetingTexts();
  const common = useCommonTexts();
  const errorText = useErrorTexts();
  const { meetings } = useSession();
  const [typed, setTyped] = useState('');
  const search = useCallback((query: string) => meetings.searchZones(query), [meetings]);
  const { found, isSearching, problem, retry } = useTypedSearch(typed.trim(), search);
  return (
    <Sheet title={t('timeZone')} onClose={onClose}>
      <Gutter>
        <TextField
          icon={Search}
          label={t('findZone')}
          value={typed}
          onChangeText={setTyped}
          maxLength={100}
          autoCorrect={false}
          autoFocus
        />
      </Gutter>
      <View style={styles.results}>
        {isSearching && (
          <Gutter>
            <Spinner />
          </Gutter>
        )}
        {found?.map(({ name, country }) => (
          <OptionRow key={name} label={zoneLabel(name)} hint={country || undefined} onPress={() => onChoose(name)} />
        ))}
        {found?.length === 0 && <Paragraph text={t('noZones')} />}
        {problem && (
          <>
            <Paragraph text={errorText(problem.code)} />
            <Button look="text" label={common('retry')} onPress={retry} />
          </>
        )}
      </View>
    </Sheet>
  );
}

// Room for a few results, so that the sheet does not jump with each letter.
const styles = StyleSheet.create({ results: { minHeight: 240 } });
