import type { ImageSourcePropType } from 'react-native';

import { weekImages } from '../assets/weekImages';
import weeksJson from './weeks.json';

export interface WeekContent {
  week: number;
  /** Completes "Your baby is about the size of …". Empty in weeks 1 to 3. */
  babySize: string;
  babyLengthCm: number | null;
  babyWeightG: number | null;
  lengthMeasure: 'headToBottom' | 'headToHeel' | null;
  babyHeadline: string;
  babySummary: string;
  babyText: string;
  bodyHeadline: string;
  bodySummary: string;
  bodyText: string;
  recommendations: string[];
  partnerTip: string;
  /** Keys of `weekImages`: the baby, the body and, from week 4, the size comparison. */
  images: string[];
}

export interface WeekImages {
  baby: ImageSourcePropType;
  body: ImageSourcePropType;
  size: ImageSourcePropType | undefined;
}

/** The content test checks the JSON against this type, so launch does not have to. */
export const weeks = weeksJson as WeekContent[];

export function getWeekContent(week: number): WeekContent {
  const content = weeks[week - 1];
  if (!content) {
    throw new RangeError(`week must be an integer from 1 to ${weeks.length}, but is ${week}.`);
  }
  return content;
}

export function getWeekImages(week: number): WeekImages {
  const [baby, body, size] = getWeekContent(week).images.map((key) => weekImages[key]);
  if (!baby || !body) {
    throw new Error(`The baby or body image of week ${week} is missing from weekImages.`);
  }
  return { baby, body, size };
}
