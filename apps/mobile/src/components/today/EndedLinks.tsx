import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FIRST_WEEK } from '../../domain/gestation';
import type { EndReason } from '../../domain/pregnancy';
import { useOpenWeek } from '../../hooks/useOpenWeek';
import { useAppSelector } from '../../hooks/useStore';
import { selectPhotoCount } from '../../store/photos';
import type { Tone } from '../../theme';
import { GroupedList } from '../ui/GroupedList';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

const LINK_NAMES = {
  birth: ['newParents', 'routines', 'photos', 'weeks', 'history'],
  unspecified: ['routines', 'history'],
  loss: ['support', 'body', 'history'],
} as const;

type LinkName = (typeof LINK_NAMES)[EndReason][number];

interface Link {
  icon: IconName;
  tone: Tone;
  subtitle: string;
  open(): void;
}

interface EndedLinksProps {
  pregnancyId: string;
  endReason: EndReason;
}

export function EndedLinks({ pregnancyId, endReason }: EndedLinksProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openWeek = useOpenWeek();
  const photoCount = useAppSelector(selectPhotoCount);

  const links: Record<LinkName, Link> = {
    newParents: {
      icon: 'baby-face-outline',
      tone: 'warning',
      subtitle: t('today.ended.newParentsHint'),
      open: () =>
        navigation.navigate('Tabs', {
          screen: 'Guides',
          params: { screen: 'GuideShelf', params: { shelf: 'newParents' }, initial: false },
        }),
    },
    routines: {
      icon: 'yoga',
      tone: 'success',
      subtitle: t('today.ended.routinesHint'),
      open: () => navigation.navigate('Tabs', { screen: 'Exercise' }),
    },
    photos: {
      icon: 'image-multiple',
      tone: 'secondary',
      subtitle: t('today.ended.photoCount', { count: photoCount }),
      open: () => navigation.navigate('Tabs', { screen: 'Photos' }),
    },
    weeks: {
      icon: 'calendar-heart',
      tone: 'accent',
      subtitle: t('today.ended.weeksHint'),
      open: () => openWeek(FIRST_WEEK),
    },
    history: {
      icon: 'history',
      tone: 'accent',
      subtitle: t('today.ended.historyHint'),
      open: () => navigation.navigate('PregnancyHistory', { pregnancyId }),
    },
    support: {
      icon: 'hand-heart-outline',
      tone: 'secondary',
      subtitle: t('today.ended.supportHint'),
      open: () => navigation.navigate('Article', { articleId: 'support-after-a-loss' }),
    },
    body: {
      icon: 'leaf',
      tone: 'success',
      subtitle: t('today.ended.bodyHint'),
      open: () => navigation.navigate('Article', { articleId: 'your-body-after-a-loss' }),
    },
  };

  return (
    <GroupedList>
      {LINK_NAMES[endReason].map((name) => (
        <ListRow
          key={name}
          title={t(`today.ended.${name}`)}
          subtitle={links[name].subtitle}
          leading={<IconTile icon={links[name].icon} tone={links[name].tone} />}
          onPress={links[name].open}
        />
      ))}
    </GroupedList>
  );
}
