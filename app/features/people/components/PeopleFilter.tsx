import Search from 'lucide-react-native/icons/search';
import { Gutter } from '@/components/Paragraph';
import { TextField } from '@/components/TextField';
import { usePeopleTexts } from '../texts';

/** Narrows a list of people who are already on the device. */
export function PeopleFilter({ query, onChange }: { query: string; onChange: (query: string) => void }) {
  const t = usePeopleTexts();
  return (
    <Gutter>
      <TextField icon={Search} label={t('searchPeople')} value={query} onChangeText={onChange} autoCapitalize="none" />
    </Gutter>
  );
}
