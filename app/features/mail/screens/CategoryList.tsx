import { categoryNameSchema } from '@eme/protocol/features/mail/categories';
import Tag from 'lucide-react-native/icons/tag';
import { CardSection } from '@/components/CardSection';
import { OptionRow } from '@/components/OptionRow';
import { Paragraph } from '@/components/Paragraph';
import { Screen, ScrollColumn } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { goTo } from '@/core/navigation/navigator';
import { useSession } from '@/core/session';
import { BlockedSenders } from '../components/BlockedSenders';
import { OneFieldForm } from '../components/OneFieldForm';
import { useOverview } from '../hooks/use-boxes';
import { useMailTexts } from '../texts';

const RULES_SHOWN = 3;

export function CategoryList() {
  const t = useMailTexts();
  const { categories } = useSession().mail;
  const { items } = useOverview();

  async function create(name: string) {
    const result = await categories.create(name);
    if (result.ok) goTo('MailCategory', { categoryId: result.value.id });
    return result;
  }

  return (
    <Screen header={<ScreenHeader title={t('categories')} />}>
      <ScrollColumn>
        <CardSection>
          <Paragraph text={t('categoriesHint')} />
          <OneFieldForm
            label={t('categoryName')}
            action={t('createCategory')}
            schema={categoryNameSchema}
            onSubmit={create}
          />
        </CardSection>
        {items.length > 0 && (
          <CardSection>
            {items.map(({ id, name, senderRules }) => (
              <OptionRow
                key={id}
                icon={Tag}
                label={name}
                hint={
                  senderRules.slice(0, RULES_SHOWN).join(', ') + (senderRules.length > RULES_SHOWN ? ' …' : '') ||
                  t('noRules')
                }
                onPress={() => goTo('MailCategory', { categoryId: id })}
              />
            ))}
          </CardSection>
        )}
        <BlockedSenders />
      </ScrollColumn>
    </Screen>
  );
}
