import { bookingPathOf } from '@eme/protocol/features/meetings/limits';
import { slugSchema } from '@eme/protocol/features/meetings/page';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/Button';
import { CardSection } from '@/components/CardSection';
import { ControlledField } from '@/components/ControlledField';
import { Icon } from '@/components/Icon';
import { OptionRow } from '@/components/OptionRow';
import { Gutter, Paragraph } from '@/components/Paragraph';
import { BottomInset, Screen, ScrollColumn } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Txt } from '@/components/Txt';
import { useCommonTexts } from '@/core/i18n/common-texts';
import { useReasonText } from '@/core/i18n/field-texts';
import { DayHours } from '../components/DayHours';
import { ZoneSheet } from '../components/ZoneSheet';
import { WEEKDAYS, zoneLabel } from '../days';
import { usePageForm, type PageForm } from '../hooks/use-page-form';
import { useMeetingTexts } from '../texts';

function SlugField({ form: { control }, savedSlug }: Pick<PageForm, 'form' | 'savedSlug'>) {
  const t = useMeetingTexts();
  const slug = slugSchema.safeParse(useWatch({ control, name: 'slug' })).data;
  return (
    <ControlledField
      control={control}
      name="slug"
      label={t('linkName')}
      hint={savedSlug && slug !== savedSlug ? t('linkChanges') : bookingPathOf(slug ?? '')}
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}

function ZoneRow({ form: { control } }: Pick<PageForm, 'form'>) {
  const t = useMeetingTexts();
  const { field, fieldState } = useController({ control, name: 'timezone' });
  const error = useReasonText(fieldState.error?.message);
  const [isChoosing, setChoosing] = useState(false);

  function choose(name: string) {
    field.onChange(name);
    setChoosing(false);
  }

  return (
    <>
      <OptionRow
        icon={Globe}
        label={t('timeZone')}
        hint={zoneLabel(field.value)}
        trailing={<Icon of={ChevronRight} color="quiet" />}
        onPress={() => setChoosing(true)}
      />
      {error !== undefined && (
        <Gutter>
          <Txt role="alert" size="small" color="error">
            {error}
          </Txt>
        </Gutter>
      )}
      {isChoosing && <ZoneSheet onChoose={choose} onClose={() => setChoosing(false)} />}
    </>
  );
}

export function BookingPageEditor() {
  const t = useMeetingTexts();
  const common = useCommonTexts();
  const { form, windows, save, savedSlug } = usePageForm();
  return (
    <Screen header={<ScreenHeader title={t('bookingPage')} />}>
      <ScrollColumn>
        <CardSection>
          <Gutter>
            <SlugField form={form} savedSlug={savedSlug} />
            <ControlledField control={form.control} name="durationMin" label={t('duration')} inputMode="numeric" />
          </Gutter>
          <ZoneRow form={form} />
        </CardSection>
        <CardSection title={t('weeklyHours')}>
          {WEEKDAYS.map((weekday) => (
            <DayHours key={weekday} weekday={weekday} form={form} windows={windows} />
          ))}
        </CardSection>
        <Paragraph text={t('rules')} />
      </ScrollColumn>
      <View style={styles.footer}>
        <Gutter>
          <Button label={common('save')} busy={form.formState.isSubmitting} onPress={save} />
        </Gutter>
        <BottomInset />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  footer: { backgroundColor: theme.colors.card, boxShadow: theme.lift },
}));
