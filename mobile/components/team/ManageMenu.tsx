import type { ReactNode } from 'react';
import { useNavigate } from '../../hooks/useNavigate';
import { useT } from '../../hooks/useWords';
import { Caption } from '../ui/Card';
import { LinkRow, RowGroup } from '../ui/Rows';
import { Scrolling } from '../ui/Screen';

export function ManageMenu(): ReactNode {
  const t = useT();
  const { navigate } = useNavigate();
  return (
    <Scrolling>
      <Caption>{t('clients.group')}</Caption>
      <RowGroup>
        <LinkRow
          icon="person-outline"
          title={t('clients.title')}
          note={t('clients.note')}
          onPress={() => navigate('Clients')}
        />
        <LinkRow
          icon="cloud-upload-outline"
          title={t('import.title')}
          note={t('import.note')}
          onPress={() => navigate('Import')}
        />
      </RowGroup>
      <Caption>{t('oversight.group')}</Caption>
      <RowGroup>
        <LinkRow
          icon="stats-chart-outline"
          title={t('oversight.overview')}
          note={t('oversight.overviewNote')}
          onPress={() => navigate('Overview')}
        />
        <LinkRow
          icon="list-outline"
          title={t('oversight.history')}
          note={t('oversight.historyNote')}
          onPress={() => navigate('TeamHistory')}
        />
        <LinkRow
          icon="eye-outline"
          title={t('oversight.log')}
          note={t('oversight.logNote')}
          onPress={() => navigate('AccessLog')}
        />
      </RowGroup>
    </Scrolling>
  );
}
