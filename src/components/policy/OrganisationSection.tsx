import { DEFAULT_POLICY } from '@wardline/protocol';
import isEqual from 'fast-deep-equal';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import Hospital from 'lucide-react-native/icons/hospital';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Share from 'lucide-react-native/icons/share';
import Timer from 'lucide-react-native/icons/timer';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useOpenLink } from '../../hooks/useOpenLink';
import { t } from '../../i18n';
import { Card, Row, SectionLabel } from '../../ui';

/** One row for each value that the operator has set. The security section shows `idleLockMinutes`. */
export function OrganisationSection() {
  const policy = useAppSelector(state => state.policy);
  const openLink = useOpenLink();
  const { operatorName, supportContact, privacyNoticeUrl, idleLockMinutes } =
    policy;
  if (isEqual(policy, { ...DEFAULT_POLICY, idleLockMinutes })) {
    return null;
  }
  return (
    <>
      <SectionLabel>{t('policy.section')}</SectionLabel>
      <Card>
        {operatorName ? (
          <Row
            icon={Hospital}
            iconColor="teal"
            title={operatorName}
            subtitle={t('policy.operatorSubtitle')}
          />
        ) : null}
        {supportContact ? (
          <Row
            icon={LifeBuoy}
            iconColor="green"
            title={t('policy.support')}
            subtitle={supportContact}
          />
        ) : null}
        {privacyNoticeUrl ? (
          <Row
            icon={FileText}
            iconColor="blue"
            title={t('policy.privacyNotice')}
            onPress={() => openLink(privacyNoticeUrl)}
          />
        ) : null}
        {policy.maxExpiryDays > 0 && (
          <Row
            icon={Timer}
            iconColor="amber"
            title={t('policy.deletionLimit')}
            subtitle={t('policy.deletionLimitSubtitle')}
            value={t('expiry.option', { count: policy.maxExpiryDays })}
          />
        )}
        {!policy.isExportAllowed && (
          <Row
            icon={Share}
            iconColor="darkGrey"
            title={t('policy.export')}
            value={t('policy.notAllowed')}
          />
        )}
        {policy.isCaptureAlwaysBlocked && (
          <Row
            icon={EyeOff}
            iconColor="violet"
            title={t('policy.screenshots')}
            value={t('policy.notAllowed')}
          />
        )}
      </Card>
    </>
  );
}
