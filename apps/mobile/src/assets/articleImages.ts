import type { ImageSourcePropType } from 'react-native';

import coverLabourAndBirth from './images/covers/labour-and-birth.webp';
import coverNewParents from './images/covers/new-parents.webp';
import coverPrecautions from './images/covers/precautions.webp';
import coverRecommendations from './images/covers/recommendations.webp';
import coverTips from './images/covers/tips.webp';
import coverWelcome from './images/covers/welcome.webp';
import topicAirplane from './images/topics/airplane.webp';
import topicAlarmClock from './images/topics/alarm-clock.webp';
import topicBalanceScale from './images/topics/balance-scale.webp';
import topicBriefcase from './images/topics/briefcase.webp';
import topicButterfly from './images/topics/butterfly.webp';
import topicCalendar from './images/topics/calendar.webp';
import topicCandle from './images/topics/candle.webp';
import topicCheeseWedge from './images/topics/cheese-wedge.webp';
import topicClipboard from './images/topics/clipboard.webp';
import topicCouchAndLamp from './images/topics/couch-and-lamp.webp';
import topicCrescentMoon from './images/topics/crescent-moon.webp';
import topicGlowingStar from './images/topics/glowing-star.webp';
import topicGreenSalad from './images/topics/green-salad.webp';
import topicHerb from './images/topics/herb.webp';
import topicHotBeverage from './images/topics/hot-beverage.webp';
import topicHotPepper from './images/topics/hot-pepper.webp';
import topicHourglassNotDone from './images/topics/hourglass-not-done.webp';
import topicLemon from './images/topics/lemon.webp';
import topicLotus from './images/topics/lotus.webp';
import topicMagnifyingGlassTiltedLeft from './images/topics/magnifying-glass-tilted-left.webp';
import topicPill from './images/topics/pill.webp';
import topicRunningShoe from './images/topics/running-shoe.webp';
import topicSeedling from './images/topics/seedling.webp';
import topicShield from './images/topics/shield.webp';
import topicSoap from './images/topics/soap.webp';
import topicSocks from './images/topics/socks.webp';
import topicSpiralCalendar from './images/topics/spiral-calendar.webp';
import topicStethoscope from './images/topics/stethoscope.webp';
import topicStopwatch from './images/topics/stopwatch.webp';
import topicSunBehindCloud from './images/topics/sun-behind-cloud.webp';
import topicTelephoneReceiver from './images/topics/telephone-receiver.webp';
import topicTestTube from './images/topics/test-tube.webp';
import topicToothbrush from './images/topics/toothbrush.webp';

/** Covers and topic icons, keyed by the `image` and `icon` values in articles.json. */
export const articleImages: Record<string, ImageSourcePropType> = {
  'covers/labour-and-birth': coverLabourAndBirth,
  'covers/new-parents': coverNewParents,
  'covers/precautions': coverPrecautions,
  'covers/recommendations': coverRecommendations,
  'covers/tips': coverTips,
  'covers/welcome': coverWelcome,
  'topics/airplane': topicAirplane,
  'topics/alarm-clock': topicAlarmClock,
  'topics/balance-scale': topicBalanceScale,
  'topics/briefcase': topicBriefcase,
  'topics/butterfly': topicButterfly,
  'topics/calendar': topicCalendar,
  'topics/candle': topicCandle,
  'topics/cheese-wedge': topicCheeseWedge,
  'topics/clipboard': topicClipboard,
  'topics/couch-and-lamp': topicCouchAndLamp,
  'topics/crescent-moon': topicCrescentMoon,
  'topics/glowing-star': topicGlowingStar,
  'topics/green-salad': topicGreenSalad,
  'topics/herb': topicHerb,
  'topics/hot-beverage': topicHotBeverage,
  'topics/hot-pepper': topicHotPepper,
  'topics/hourglass-not-done': topicHourglassNotDone,
  'topics/lemon': topicLemon,
  'topics/lotus': topicLotus,
  'topics/magnifying-glass-tilted-left': topicMagnifyingGlassTiltedLeft,
  'topics/pill': topicPill,
  'topics/running-shoe': topicRunningShoe,
  'topics/seedling': topicSeedling,
  'topics/shield': topicShield,
  'topics/soap': topicSoap,
  'topics/socks': topicSocks,
  'topics/spiral-calendar': topicSpiralCalendar,
  'topics/stethoscope': topicStethoscope,
  'topics/stopwatch': topicStopwatch,
  'topics/sun-behind-cloud': topicSunBehindCloud,
  'topics/telephone-receiver': topicTelephoneReceiver,
  'topics/test-tube': topicTestTube,
  'topics/toothbrush': topicToothbrush,
};
