import type { ImageSourcePropType } from 'react-native';

import afterBirthAnkleCircles from './images/exercise-after-birth/ankle-circles.webp';
import afterBirthBicepsCurl from './images/exercise-after-birth/biceps-curl.webp';
import afterBirthBirdDog from './images/exercise-after-birth/bird-dog.webp';
import afterBirthCat from './images/exercise-after-birth/cat.webp';
import afterBirthChairSquat from './images/exercise-after-birth/chair-squat.webp';
import afterBirthChestOpener from './images/exercise-after-birth/chest-opener.webp';
import afterBirthChildsPose from './images/exercise-after-birth/childs-pose.webp';
import afterBirthClamshell from './images/exercise-after-birth/clamshell.webp';
import afterBirthGluteBridge from './images/exercise-after-birth/glute-bridge.webp';
import afterBirthHeelSlide from './images/exercise-after-birth/heel-slide.webp';
import afterBirthKneelingHipFlexorStretch from './images/exercise-after-birth/kneeling-hip-flexor-stretch.webp';
import afterBirthMarching from './images/exercise-after-birth/marching.webp';
import afterBirthNeckStretch from './images/exercise-after-birth/neck-stretch.webp';
import afterBirthPlankOnKnees from './images/exercise-after-birth/plank-on-knees.webp';
import afterBirthPramWalk from './images/exercise-after-birth/pram-walk.webp';
import afterBirthSeatedBreathing from './images/exercise-after-birth/seated-breathing.webp';
import afterBirthSeatedPelvicFloor from './images/exercise-after-birth/seated-pelvic-floor.webp';
import afterBirthSeatedRow from './images/exercise-after-birth/seated-row.webp';
import afterBirthSeatedSideStretch from './images/exercise-after-birth/seated-side-stretch.webp';
import afterBirthShoulderRolls from './images/exercise-after-birth/shoulder-rolls.webp';
import afterBirthSideLyingLegLift from './images/exercise-after-birth/side-lying-leg-lift.webp';
import afterBirthSideLyingRest from './images/exercise-after-birth/side-lying-rest.webp';
import afterBirthSidePlankOnKnees from './images/exercise-after-birth/side-plank-on-knees.webp';
import afterBirthStandingPelvicTilt from './images/exercise-after-birth/standing-pelvic-tilt.webp';
import afterBirthSupineBellyBreathing from './images/exercise-after-birth/supine-belly-breathing.webp';
import afterBirthSupportedLunge from './images/exercise-after-birth/supported-lunge.webp';
import afterBirthToeTaps from './images/exercise-after-birth/toe-taps.webp';
import afterBirthWallPushUp from './images/exercise-after-birth/wall-push-up.webp';
import afterBirthWideSquat from './images/exercise-after-birth/wide-squat.webp';
import pregnancyAnkleCircles from './images/exercise-pregnancy/ankle-circles.webp';
import pregnancyBallHipCircles from './images/exercise-pregnancy/ball-hip-circles.webp';
import pregnancyBicepsCurl from './images/exercise-pregnancy/biceps-curl.webp';
import pregnancyBirdDog from './images/exercise-pregnancy/bird-dog.webp';
import pregnancyButterfly from './images/exercise-pregnancy/butterfly.webp';
import pregnancyCalfRaise from './images/exercise-pregnancy/calf-raise.webp';
import pregnancyCat from './images/exercise-pregnancy/cat.webp';
import pregnancyChairSquat from './images/exercise-pregnancy/chair-squat.webp';
import pregnancyChestOpener from './images/exercise-pregnancy/chest-opener.webp';
import pregnancyChildsPose from './images/exercise-pregnancy/childs-pose.webp';
import pregnancyClamshell from './images/exercise-pregnancy/clamshell.webp';
import pregnancyCow from './images/exercise-pregnancy/cow.webp';
import pregnancyKneelingHipFlexorStretch from './images/exercise-pregnancy/kneeling-hip-flexor-stretch.webp';
import pregnancyMarching from './images/exercise-pregnancy/marching.webp';
import pregnancyNeckStretch from './images/exercise-pregnancy/neck-stretch.webp';
import pregnancySeatedBreathing from './images/exercise-pregnancy/seated-breathing.webp';
import pregnancySeatedPelvicFloor from './images/exercise-pregnancy/seated-pelvic-floor.webp';
import pregnancySeatedRow from './images/exercise-pregnancy/seated-row.webp';
import pregnancySeatedSideStretch from './images/exercise-pregnancy/seated-side-stretch.webp';
import pregnancyShoulderRolls from './images/exercise-pregnancy/shoulder-rolls.webp';
import pregnancySideLyingLegLift from './images/exercise-pregnancy/side-lying-leg-lift.webp';
import pregnancySideLyingRest from './images/exercise-pregnancy/side-lying-rest.webp';
import pregnancySidePlankOnKnees from './images/exercise-pregnancy/side-plank-on-knees.webp';
import pregnancyStandingPelvicTilt from './images/exercise-pregnancy/standing-pelvic-tilt.webp';
import pregnancySupportedLunge from './images/exercise-pregnancy/supported-lunge.webp';
import pregnancyWallPushUp from './images/exercise-pregnancy/wall-push-up.webp';
import pregnancyWarriorTwo from './images/exercise-pregnancy/warrior-two.webp';
import pregnancyWideSquat from './images/exercise-pregnancy/wide-squat.webp';

/** Exercise illustrations, keyed by the `image` values in routines.json. */
export const exerciseImages: Record<string, ImageSourcePropType> = {
  'exercise-after-birth/ankle-circles': afterBirthAnkleCircles,
  'exercise-after-birth/biceps-curl': afterBirthBicepsCurl,
  'exercise-after-birth/bird-dog': afterBirthBirdDog,
  'exercise-after-birth/cat': afterBirthCat,
  'exercise-after-birth/chair-squat': afterBirthChairSquat,
  'exercise-after-birth/chest-opener': afterBirthChestOpener,
  'exercise-after-birth/childs-pose': afterBirthChildsPose,
  'exercise-after-birth/clamshell': afterBirthClamshell,
  'exercise-after-birth/glute-bridge': afterBirthGluteBridge,
  'exercise-after-birth/heel-slide': afterBirthHeelSlide,
  'exercise-after-birth/kneeling-hip-flexor-stretch': afterBirthKneelingHipFlexorStretch,
  'exercise-after-birth/marching': afterBirthMarching,
  'exercise-after-birth/neck-stretch': afterBirthNeckStretch,
  'exercise-after-birth/plank-on-knees': afterBirthPlankOnKnees,
  'exercise-after-birth/pram-walk': afterBirthPramWalk,
  'exercise-after-birth/seated-breathing': afterBirthSeatedBreathing,
  'exercise-after-birth/seated-pelvic-floor': afterBirthSeatedPelvicFloor,
  'exercise-after-birth/seated-row': afterBirthSeatedRow,
  'exercise-after-birth/seated-side-stretch': afterBirthSeatedSideStretch,
  'exercise-after-birth/shoulder-rolls': afterBirthShoulderRolls,
  'exercise-after-birth/side-lying-leg-lift': afterBirthSideLyingLegLift,
  'exercise-after-birth/side-lying-rest': afterBirthSideLyingRest,
  'exercise-after-birth/side-plank-on-knees': afterBirthSidePlankOnKnees,
  'exercise-after-birth/standing-pelvic-tilt': afterBirthStandingPelvicTilt,
  'exercise-after-birth/supine-belly-breathing': afterBirthSupineBellyBreathing,
  'exercise-after-birth/supported-lunge': afterBirthSupportedLunge,
  'exercise-after-birth/toe-taps': afterBirthToeTaps,
  'exercise-after-birth/wall-push-up': afterBirthWallPushUp,
  'exercise-after-birth/wide-squat': afterBirthWideSquat,
  'exercise-pregnancy/ankle-circles': pregnancyAnkleCircles,
  'exercise-pregnancy/ball-hip-circles': pregnancyBallHipCircles,
  'exercise-pregnancy/biceps-curl': pregnancyBicepsCurl,
  'exercise-pregnancy/bird-dog': pregnancyBirdDog,
  'exercise-pregnancy/butterfly': pregnancyButterfly,
  'exercise-pregnancy/calf-raise': pregnancyCalfRaise,
  'exercise-pregnancy/cat': pregnancyCat,
  'exercise-pregnancy/chair-squat': pregnancyChairSquat,
  'exercise-pregnancy/chest-opener': pregnancyChestOpener,
  'exercise-pregnancy/childs-pose': pregnancyChildsPose,
  'exercise-pregnancy/clamshell': pregnancyClamshell,
  'exercise-pregnancy/cow': pregnancyCow,
  'exercise-pregnancy/kneeling-hip-flexor-stretch': pregnancyKneelingHipFlexorStretch,
  'exercise-pregnancy/marching': pregnancyMarching,
  'exercise-pregnancy/neck-stretch': pregnancyNeckStretch,
  'exercise-pregnancy/seated-breathing': pregnancySeatedBreathing,
  'exercise-pregnancy/seated-pelvic-floor': pregnancySeatedPelvicFloor,
  'exercise-pregnancy/seated-row': pregnancySeatedRow,
  'exercise-pregnancy/seated-side-stretch': pregnancySeatedSideStretch,
  'exercise-pregnancy/shoulder-rolls': pregnancyShoulderRolls,
  'exercise-pregnancy/side-lying-leg-lift': pregnancySideLyingLegLift,
  'exercise-pregnancy/side-lying-rest': pregnancySideLyingRest,
  'exercise-pregnancy/side-plank-on-knees': pregnancySidePlankOnKnees,
  'exercise-pregnancy/standing-pelvic-tilt': pregnancyStandingPelvicTilt,
  'exercise-pregnancy/supported-lunge': pregnancySupportedLunge,
  'exercise-pregnancy/wall-push-up': pregnancyWallPushUp,
  'exercise-pregnancy/warrior-two': pregnancyWarriorTwo,
  'exercise-pregnancy/wide-squat': pregnancyWideSquat,
};
