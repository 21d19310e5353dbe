// The parent's settings: their name and PIN, notices, devices, and the family's data.
import type { ReactNode } from 'react';
import { failureText, useServerQuery } from '../../data/server-hooks';
import { t } from '../../text/t';
import { Columns } from '../../ui/columns';
import { LoadingOrError } from '../../ui/loading-or-error';
import { PageLinks } from '../../ui/page-links';
import { Screen } from '../../ui/screen';
import { DevicesCard } from './devices-card';
import { FamilyDataCard } from './family-data-card';
import { NoticesCard } from './notices-card';
import { ParentCard } from './parent-card';

function Cards(): ReactNode {
  const account = useServerQuery('parent', '/account');
  const devices = useServerQuery('parent', '/account/devices');
  if (!account.data) return <LoadingOrError query={account} explain={failureText} />;
  if (!devices.data) return <LoadingOrError query={devices} explain={failureText} />;
  const pushOn = devices.data.items.some((device) => device.isThisDevice && device.pushOn);
  return (
    <Columns>
      <>
        <ParentCard account={account.data} />
        <NoticesCard mailOn={account.data.noticesByMail} pushOn={pushOn} />
      </>
      <>
        <DevicesCard devices={devices.data.items} />
        <FamilyDataCard />
      </>
    </Columns>
  );
}

export function AccountSettingsScreen(): ReactNode {
  return (
    <Screen backdrop="parent" title={t.account.title} maxWidth={1240}>
      <Cards />
      <PageLinks />
    </Screen>
  );
}
