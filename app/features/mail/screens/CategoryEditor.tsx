import { senderRuleSchema } from '@eme/protocol/features/mail/address';
import { categoryNameSchema } from '@eme/protocol/features/mail/categories';
import AtSign from 'lucide-react-native/icons/at-sign';
import Globe from 'lucide-react-native/icons/globe';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { CardSection } from '@/components/CardSection';
import { askToConfirm } from '@/components/confirm';
import { IconButton } from '@/components/IconButton';
import { DetailRow, OptionRow } from '@/components/OptionRow';
import { Screen, ScrollColumn } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { runAction } from '@/components/toasts';
import { goBack } from '@/core/navigation/navigator';
import { useRouteParams } from '@/core/navigation/routes';
import { useSession } from '@/core/session';
import { OneFieldForm } from '../components/OneFieldForm';
import { useOverview } from '../hooks/use-boxes';
import { useReadingTexts } from '../reading-texts';
import { useMailTexts } from '../texts';

export function CategoryEditor() {
  const [t, reading] = [useMailTexts(), useReadingTexts()];
  const { categories } = useSession().mail;
  const { categoryId: id } = useRouteParams<'MailCategory'>();
  const category = useOverview().items.find((each) => each.id === id);
  if (!category) return <Screen header={<ScreenHeader title={t('categories')} />}>{null}</Screen>;
  const { name, senderRules } = category;

  async function removeRule(rule: string) {
    const sortAgain = await askToConfirm({
      title: reading('sortAgainTitle'),
      message: reading('sortAgainMessage', { rule, name }),
      action: reading('sortAgain'),
      refusal: reading('leaveIt'),
    });
    await runAction(() =>
      categories.change({ id, senderRules: senderRules.filter((each) => each !== rule), sortAgain }),
    );
  }

  async function remove() {
    const question = {
      title: t('deleteCategoryTitle', { name }),
      message: t('deleteCategoryMessage'),
      action: t('delete'),
      danger: true,
    };
    if (await askToConfirm(question)) await runAction(() => categories.delete(id), goBack);
  }

  return (
    <Screen header={<ScreenHeader title={name} />}>
      <ScrollColumn>
        <CardSection title={t('senderRules')}>
          {senderRules.map((rule) => (
            <DetailRow
              key={rule}
              icon={rule.includes('@') ? AtSign : Globe}
              label={rule}
              trailing={
                <IconButton
                  icon={X}
                  label={t('removeNamed', { name: rule })}
                  color="quiet"
                  onPress={() => removeRule(rule)}
                />
              }
            />
          ))}
          <OneFieldForm
            label={t('rule')}
            hint={t('ruleHint')}
            action={t('addRule')}
            schema={senderRuleSchema}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
            onSubmit={(rule) => categories.change({ id, senderRules: [...senderRules, rule] })}
          />
        </CardSection>
        <CardSection>
          <OneFieldForm
            label={t('categoryName')}
            action={t('rename')}
            schema={categoryNameSchema}
            current={name}
            onSubmit={(renamed) => categories.change({ id, name: renamed })}
          />
        </CardSection>
        <CardSection>
          <OptionRow danger icon={Trash} label={t('deleteCategory')} onPress={remove} />
        </CardSection>
      </ScrollColumn>
    </Screen>
  );
}
