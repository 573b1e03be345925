import { AUDIENCE_KINDS } from '@eme/client/features/blurbs/audiences';
import Star from 'lucide-react-native/icons/star';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import Users from 'lucide-react-native/icons/users';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/Button';
import { ChoiceRow } from '@/components/OptionRow';
import { Gutter, Paragraph } from '@/components/Paragraph';
import { useCommonTexts } from '@/core/i18n/common-texts';
import { PeopleChecklist } from '@/features/people';
import type { BlurbWriter } from '../hooks/use-blurb-writer';
import { useBlurbs } from '../hooks/use-blurbs';
import { useBlurbTexts } from '../texts';

export const AUDIENCE_ICONS = { all: Users, close: Star, except: UserMinus, only: UserCheck, once: UserCheck };
const PERSON_ROW = 68;

export function AudienceStep({ writer, onDone }: { writer: BlurbWriter; onDone: () => void }) {
  const t = useBlurbTexts();
  const common = useCommonTexts();
  const { audience, chooseKind, choosePeople, readerIds } = writer;
  const hasLists = useBlurbs(({ audiences }) => audiences.hasLists);
  const candidateIds = useBlurbs(({ audiences }) => audiences.candidateIds());
  const listHeight = Math.min(
    candidateIds.length * PERSON_ROW,
    Math.max(3 * PERSON_ROW, useWindowDimensions().height * 0.85 - 420),
  );
  return (
    <>
      {hasLists && (
        <View role="radiogroup" aria-label={t('audience')}>
          {AUDIENCE_KINDS.map((kind) => (
            <ChoiceRow
              key={kind}
              icon={AUDIENCE_ICONS[kind]}
              label={t(kind)}
              chosen={kind === audience.kind}
              onPress={() => chooseKind(kind)}
            />
          ))}
        </View>
      )}
      {audience.kind !== 'all' && (
        <View style={styles.people(listHeight)}>
          <PeopleChecklist
            key={audience.kind}
            userIds={candidateIds}
            checkedIds={audience.ids}
            onChange={choosePeople}
          />
        </View>
      )}
      <Paragraph text={t(hasLists ? 'audienceSecret' : 'chooseAfresh')} />
      <Gutter>
        <Button label={`${common('done')} · ${t('people', { count: readerIds.length })}`} onPress={onDone} />
      </Gutter>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  people: (height: number) => ({ height, borderTopWidth: 1, borderBottomWidth: 1, borderColor: theme.colors.neutral }),
}));
