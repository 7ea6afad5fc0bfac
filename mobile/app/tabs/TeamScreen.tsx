import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { BackupRoster } from '../../components/team/BackupRoster';
import { ForwardingList } from '../../components/team/ForwardingList';
import { ManageMenu } from '../../components/team/ManageMenu';
import { Segments } from '../../components/ui/Choice';
import { MainHeader } from '../../components/ui/Header';
import { COLUMN, Frame } from '../../components/ui/Screen';
import { useTeam } from '../../hooks/useStores';
import { useT } from '../../hooks/useWords';

const SECTIONS = { members: ForwardingList, backup: BackupRoster, manage: ManageMenu };
const SECTION_NAMES = Object.keys(SECTIONS) as (keyof typeof SECTIONS)[];

export function TeamScreen(): ReactNode {
  const t = useT();
  const team = useTeam();
  const [section, setSection] = useState<keyof typeof SECTIONS>('members');
  const Section = SECTIONS[section];
  return (
    <Frame header={<MainHeader title={t('tabs.Team')} note={team.name} />}>
      <View className={`${COLUMN} px-4 pb-1 pt-3`}>
        <Segments<keyof typeof SECTIONS>
          label={t('tabs.Team')}
          options={SECTION_NAMES}
          labelOf={(name) => t(`team.section.${name}`)}
          value={section}
          onChange={setSection}
        />
      </View>
      <Section key={team.id} />
    </Frame>
  );
}
