import {
  badgeTitle,
  FIRST_SOLO,
  FLIGHT_MILESTONES,
  getFlightsBadgeKind,
  getLevelBadgeKind,
  phasesOf,
  type EarnedBadge,
} from '@yawstring/domain';
import { getClubDate, shortDate } from '@yawstring/format';
import { corner, target } from '@yawstring/tokens';
import { StyleSheet, View } from 'react-native';
import { Icon, Inline, Panel, Section, Stack, Text } from '../../components/index.ts';
import { useClub } from '../../state/records.ts';
import { textWidth, usePalette } from '../../theme/theme.ts';

export function BadgeRoundel({ kind, earned }: { kind: string; earned: boolean }) {
  const { go, edge } = usePalette();
  return (
    <View
      style={[
        styles.roundel,
        earned
          ? { backgroundColor: go, borderColor: go }
          : { borderColor: edge, borderStyle: 'dashed' },
      ]}
    >
      <Icon
        name={kind === FIRST_SOLO ? 'sun' : kind.startsWith('level') ? 'award' : 'wind'}
        ink={earned ? 'onAccent' : 'softInk'}
        size={26}
      />
    </View>
  );
}

function BadgeTile({ kind, earned, caption }: { kind: string; earned: boolean; caption: string }) {
  return (
    <Stack
      gap="none"
      accessible
      role="img"
      aria-label={`${badgeTitle(kind)}, ${earned ? 'earned ' : ''}${caption}`}
      style={[styles.tile, { width: textWidth(76) }]}
    >
      <BadgeRoundel kind={kind} earned={earned} />
      <Text as="option" align="center">
        {badgeTitle(kind)}
      </Text>
      <Text as="caption" ink="softInk" align="center">
        {caption}
      </Text>
    </Stack>
  );
}

export function BadgesPanel({
  badges,
  launches,
  hasFlownSolo,
}: {
  badges: EarnedBadge[];
  launches: number;
  hasFlownSolo: boolean;
}) {
  const { syllabus, zone, today } = useClub();
  const lacks = (kind: string) => !badges.some((badge) => badge.kind === kind);
  const nextLevel = phasesOf(syllabus)
    .map(({ phase }) => getLevelBadgeKind(phase + 1))
    .find(lacks);
  const nextCount = FLIGHT_MILESTONES.find((count) => count > launches);
  return (
    <Panel title="Badges" note={badges.length}>
      <Section>
        <Inline style={styles.tiles}>
          {badges.map(({ kind, earned_at }) => (
            <BadgeTile
              key={kind}
              kind={kind}
              earned
              caption={shortDate(getClubDate(earned_at, zone), today)}
            />
          ))}
          {!!nextLevel && <BadgeTile kind={nextLevel} earned={false} caption="to come" />}
          {!!nextCount && (
            <BadgeTile
              kind={getFlightsBadgeKind(nextCount)}
              earned={false}
              caption={`${launches} of ${nextCount}`}
            />
          )}
          {lacks(FIRST_SOLO) && !hasFlownSolo && (
            <BadgeTile kind={FIRST_SOLO} earned={false} caption="to come" />
          )}
        </Inline>
      </Section>
    </Panel>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'flex-start', rowGap: 12 },
  tile: { alignItems: 'center' },
  roundel: {
    width: target.grade,
    height: target.grade,
    marginVertical: 4,
    borderWidth: 2,
    borderRadius: corner.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
