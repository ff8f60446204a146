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
import topicBathtub from './images/topics/bathtub.webp';
import topicBriefcase from './images/topics/briefcase.webp';
import topicButterfly from './images/topics/butterfly.webp';
import topicCalendar from './images/topics/calendar.webp';
import topicCandle from './images/topics/candle.webp';
import topicCheeseWedge from './images/topics/cheese-wedge.webp';
import topicClipboard from './images/topics/clipboard.webp';
import topicCouchAndLamp from './images/topics/couch-and-lamp.webp';
import topicCrescentMoon from './images/topics/crescent-moon.webp';
import topicGlassOfMilk from './images/topics/glass-of-milk.webp';
import topicGlowingStar from './images/topics/glowing-star.webp';
import topicGreenSalad from './images/topics/green-salad.webp';
import topicHandshake from './images/topics/handshake.webp';
import topicHerb from './images/topics/herb.webp';
import topicHospital from './images/topics/hospital.webp';
import topicHotBeverage from './images/topics/hot-beverage.webp';
import topicHotPepper from './images/topics/hot-pepper.webp';
import topicHourglassNotDone from './images/topics/hourglass-not-done.webp';
import topicHouseWithGarden from './images/topics/house-with-garden.webp';
import topicLemon from './images/topics/lemon.webp';
import topicLightBulb from './images/topics/light-bulb.webp';
import topicLotus from './images/topics/lotus.webp';
import topicLuggage from './images/topics/luggage.webp';
import topicMagnifyingGlassTiltedLeft from './images/topics/magnifying-glass-tilted-left.webp';
import topicMemo from './images/topics/memo.webp';
import topicMicrobe from './images/topics/microbe.webp';
import topicPill from './images/topics/pill.webp';
import topicRunningShoe from './images/topics/running-shoe.webp';
import topicSeedling from './images/topics/seedling.webp';
import topicShield from './images/topics/shield.webp';
import topicSoap from './images/topics/soap.webp';
import topicSocks from './images/topics/socks.webp';
import topicSparklingHeart from './images/topics/sparkling-heart.webp';
import topicSpiralCalendar from './images/topics/spiral-calendar.webp';
import topicStethoscope from './images/topics/stethoscope.webp';
import topicStopwatch from './images/topics/stopwatch.webp';
import topicSunBehindCloud from './images/topics/sun-behind-cloud.webp';
import topicSunBehindRainCloud from './images/topics/sun-behind-rain-cloud.webp';
import topicSunrise from './images/topics/sunrise.webp';
import topicTeddyBear from './images/topics/teddy-bear.webp';
import topicTelephoneReceiver from './images/topics/telephone-receiver.webp';
import topicTestTube from './images/topics/test-tube.webp';
import topicThermometer from './images/topics/thermometer.webp';
import topicToothbrush from './images/topics/toothbrush.webp';
import topicTulip from './images/topics/tulip.webp';
import topicUmbrella from './images/topics/umbrella.webp';
import topicWaterWave from './images/topics/water-wave.webp';

/** Covers and topic icons, keyed by the `image` and `icon` values in articles.json and by shelves.ts. */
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
  'topics/bathtub': topicBathtub,
  'topics/briefcase': topicBriefcase,
  'topics/butterfly': topicButterfly,
  'topics/calendar': topicCalendar,
  'topics/candle': topicCandle,
  'topics/cheese-wedge': topicCheeseWedge,
  'topics/clipboard': topicClipboard,
  'topics/couch-and-lamp': topicCouchAndLamp,
  'topics/crescent-moon': topicCrescentMoon,
  'topics/glass-of-milk': topicGlassOfMilk,
  'topics/glowing-star': topicGlowingStar,
  'topics/green-salad': topicGreenSalad,
  'topics/handshake': topicHandshake,
  'topics/herb': topicHerb,
  'topics/hospital': topicHospital,
  'topics/hot-beverage': topicHotBeverage,
  'topics/hot-pepper': topicHotPepper,
  'topics/hourglass-not-done': topicHourglassNotDone,
  'topics/house-with-garden': topicHouseWithGarden,
  'topics/lemon': topicLemon,
  'topics/light-bulb': topicLightBulb,
  'topics/lotus': topicLotus,
  'topics/luggage': topicLuggage,
  'topics/magnifying-glass-tilted-left': topicMagnifyingGlassTiltedLeft,
  'topics/memo': topicMemo,
  'topics/microbe': topicMicrobe,
  'topics/pill': topicPill,
  'topics/running-shoe': topicRunningShoe,
  'topics/seedling': topicSeedling,
  'topics/shield': topicShield,
  'topics/soap': topicSoap,
  'topics/socks': topicSocks,
  'topics/sparkling-heart': topicSparklingHeart,
  'topics/spiral-calendar': topicSpiralCalendar,
  'topics/stethoscope': topicStethoscope,
  'topics/stopwatch': topicStopwatch,
  'topics/sun-behind-cloud': topicSunBehindCloud,
  'topics/sun-behind-rain-cloud': topicSunBehindRainCloud,
  'topics/sunrise': topicSunrise,
  'topics/teddy-bear': topicTeddyBear,
  'topics/telephone-receiver': topicTelephoneReceiver,
  'topics/test-tube': topicTestTube,
  'topics/thermometer': topicThermometer,
  'topics/toothbrush': topicToothbrush,
  'topics/tulip': topicTulip,
  'topics/umbrella': topicUmbrella,
  'topics/water-wave': topicWaterWave,
};
