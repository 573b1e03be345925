import { Linking, Platform } from 'react-native';
import { useCommonTexts } from '@/core/i18n/common-texts';
import { askToConfirm } from './confirm';

/** Says why a refused permission is needed, and leads to where it is given. A page cannot open a browser's settings. */
export async function explainPermission(title: string, why: string) {
  const t = useCommonTexts.now;
  if (Platform.OS === 'web')
    return void (await askToConfirm({ title, message: `${why} ${t('siteSettings')}`, action: t('done') }));
  if (await askToConfirm({ title, message: why, action: t('openSettings') })) await Linking.openSettings();
}
