import type { ImageSourcePropType } from 'react-native';

import coverLabourAndBirth from './images/covers/labour-and-birth.webp';
import coverNewParents from './images/covers/new-parents.webp';
import coverPrecautions from './images/covers/precautions.webp';
import coverRecommendations from './images/covers/recommendations.webp';
import coverTips from './images/covers/tips.webp';
import coverWelcome from './images/covers/welcome.webp';
import topicButterfly from './images/topics/butterfly.webp';
import topicCandle from './images/topics/candle.webp';
import topicCheeseWedge from './images/topics/cheese-wedge.webp';
import topicCrescentMoon from './images/topics/crescent-moon.webp';
import topicGlowingStar from './images/topics/glowing-star.webp';
import topicHerb from './images/topics/herb.webp';
import topicHourglassNotDone from './images/topics/hourglass-not-done.webp';
import topicLemon from './images/topics/lemon.webp';
import topicSeedling from './images/topics/seedling.webp';
import topicStopwatch from './images/topics/stopwatch.webp';

/** Covers and topic icons, keyed by the `image` and `icon` values in articles.json. */
export const articleImages: Record<string, ImageSourcePropType> = {
  'covers/labour-and-birth': coverLabourAndBirth,
  'covers/new-parents': coverNewParents,
  'covers/precautions': coverPrecautions,
  'covers/recommendations': coverRecommendations,
  'covers/tips': coverTips,
  'covers/welcome': coverWelcome,
  'topics/butterfly': topicButterfly,
  'topics/candle': topicCandle,
  'topics/cheese-wedge': topicCheeseWedge,
  'topics/crescent-moon': topicCrescentMoon,
  'topics/glowing-star': topicGlowingStar,
  'topics/herb': topicHerb,
  'topics/hourglass-not-done': topicHourglassNotDone,
  'topics/lemon': topicLemon,
  'topics/seedling': topicSeedling,
  'topics/stopwatch': topicStopwatch,
};
