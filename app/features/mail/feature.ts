import type { MailDraft } from '@eme/client/features/mail/draft';
import MailIcon from 'lucide-react-native/icons/mail';
import type { AppFeature } from '@/core/feature';
import { MailToasts } from './components/unsent-mail';
import { useUnreadMailCount } from './hooks/use-boxes';
import { mailtoOpenerOf } from './open-compose';
import { CategoryEditor } from './screens/CategoryEditor';
import { CategoryList } from './screens/CategoryList';
import { ComposeMail } from './screens/ComposeMail';
import { MailDetail } from './screens/MailDetail';
import { MailHome } from './screens/MailHome';
import { useMailTexts } from './texts';

declare module '@/core/navigation/routes' {
  interface Routes {
    MailDetail: { mailId: string };
    /** `start` fills the form unless a draft with this key is waiting. */
    ComposeMail: { draftKey: string; start?: MailDraft };
    MailCategories: undefined;
    MailCategory: { categoryId: string };
  }
}

export const mailFeature: AppFeature = {
  tab: { icon: MailIcon, useLabel: () => useMailTexts()('mail'), useBadge: useUnreadMailCount, Content: MailHome },
  openerOf: mailtoOpenerOf,
  Overlay: MailToasts,
  screens: { MailDetail, ComposeMail, MailCategories: CategoryList, MailCategory: CategoryEditor },
};
