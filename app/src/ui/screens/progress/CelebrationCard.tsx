import { badgeTitle, earnedBadges } from '@yawstring/domain';
import { DAY_MS, toMillis } from '@yawstring/format';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';
import { Notice } from '../../components/index.ts';
import { useSpace } from '../../state/app.ts';
import {
  celebrate,
  endCelebration,
  hasCelebrated,
  useCelebration,
  type Celebration,
} from '../../state/celebrations.ts';
import { useClub, useWholeRecord } from '../../state/records.ts';
import { BadgeRoundel } from './BadgesPanel.tsx';

/** On a device that is new to a student, only this week's badges are news. */
const RECENT_MS = 7 * DAY_MS;
/** An instructor's hands are busy, so their card leaves by itself. */
const SHOWN_TO_INSTRUCTOR_MS = 12_000;
const ANIMATION_MS = 400;

/** The card remounts on each screen that gains focus, but animates only the first time. */
const animatedCelebrations = new WeakSet<Celebration>();

function AnimatedBadge({ celebration }: { celebration: Celebration }) {
  const [scale] = useState(() => new Animated.Value(1));
  useEffect(() => {
    if (animatedCelebrations.has(celebration)) return;
    animatedCelebrations.add(celebration);
    void AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) => {
      if (isMotionReduced) return;
      scale.setValue(0.2);
      Animated.timing(scale, {
        toValue: 1,
        duration: ANIMATION_MS,
        easing: Easing.out(Easing.back(3)),
        useNativeDriver: Platform.OS !== 'web',
      }).start();
    });
  }, [celebration, scale]);
  return (
    <Animated.View style={{ transform: [{ scale }] }}>
      <BadgeRoundel kind={celebration.kinds.at(-1) ?? ''} earned />
    </Animated.View>
  );
}

export function CelebrationCard() {
  const { celebration } = useCelebration();
  const { club, me, nameOf } = useClub();
  const isMine = celebration?.studentId === me.id;
  useEffect(() => {
    const timer =
      celebration && !isMine ? setTimeout(endCelebration, SHOWN_TO_INSTRUCTOR_MS) : undefined;
    return () => clearTimeout(timer);
  }, [celebration, isMine]);

  if (celebration?.clubId !== club.id) return null;
  const { kinds, studentId } = celebration;
  return (
    <Notice
      floats
      ink="go"
      leading={<AnimatedBadge celebration={celebration} />}
      title={`${kinds.map(badgeTitle).join(' and ')}!`}
      text={`${isMine ? 'Well flown. You have' : `${nameOf(studentId)} has`} earned ${kinds.length === 1 ? 'a new badge' : 'new badges'}.`}
      action={{ label: 'Great', onPress: endCelebration }}
    />
  );
}

/** Celebrates what a student has earned since they last looked. */
export function OwnBadgeWatch() {
  const space = useSpace();
  const { me, syllabus } = useClub();
  const timeline = useWholeRecord(me.id)?.timeline;
  useEffect(() => {
    const since = hasCelebrated(space, me.id) ? -Infinity : space.backend.now() - RECENT_MS;
    if (timeline)
      void celebrate(
        space,
        me.id,
        earnedBadges(me, timeline, syllabus),
        ({ earned_at }) => toMillis(earned_at) > since,
      );
  }, [space, me, syllabus, timeline]);
  return null;
}
