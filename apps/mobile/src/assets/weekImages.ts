import type { ImageSourcePropType } from 'react-native';

import bodyWeek04 from './images/body/week-04.webp';
import bodyWeek08 from './images/body/week-08.webp';
import bodyWeek12 from './images/body/week-12.webp';
import bodyWeek16 from './images/body/week-16.webp';
import bodyWeek20 from './images/body/week-20.webp';
import bodyWeek24 from './images/body/week-24.webp';
import bodyWeek28 from './images/body/week-28.webp';
import bodyWeek32 from './images/body/week-32.webp';
import bodyWeek36 from './images/body/week-36.webp';
import bodyWeek40 from './images/body/week-40.webp';
import aubergine from './images/sizes/aubergine.webp';
import avocado from './images/sizes/avocado.webp';
import backpack from './images/sizes/backpack.webp';
import baguette from './images/sizes/baguette.webp';
import banana from './images/sizes/banana.webp';
import blueberry from './images/sizes/blueberry.webp';
import butternutSquash from './images/sizes/butternut-squash.webp';
import cantaloupe from './images/sizes/cantaloupe.webp';
import carrot from './images/sizes/carrot.webp';
import cat from './images/sizes/cat.webp';
import cauliflower from './images/sizes/cauliflower.webp';
import cherry from './images/sizes/cherry.webp';
import chestnut from './images/sizes/chestnut.webp';
import coconut from './images/sizes/coconut.webp';
import cornCob from './images/sizes/corn-cob.webp';
import cosLettuce from './images/sizes/cos-lettuce.webp';
import cucumber from './images/sizes/cucumber.webp';
import flowers from './images/sizes/flowers.webp';
import honeydewMelon from './images/sizes/honeydew-melon.webp';
import kidneyBean from './images/sizes/kidney-bean.webp';
import kiwiFruit from './images/sizes/kiwi-fruit.webp';
import leek from './images/sizes/leek.webp';
import lemon from './images/sizes/lemon.webp';
import lime from './images/sizes/lime.webp';
import mango from './images/sizes/mango.webp';
import pea from './images/sizes/pea.webp';
import pear from './images/sizes/pear.webp';
import penguin from './images/sizes/penguin.webp';
import pepper from './images/sizes/pepper.webp';
import pineapple from './images/sizes/pineapple.webp';
import poppySeed from './images/sizes/poppy-seed.webp';
import pumpkin from './images/sizes/pumpkin.webp';
import rabbit from './images/sizes/rabbit.webp';
import saltGrain from './images/sizes/salt-grain.webp';
import sesameSeed from './images/sizes/sesame-seed.webp';
import sloth from './images/sizes/sloth.webp';
import strawberry from './images/sizes/strawberry.webp';
import teddyBear from './images/sizes/teddy-bear.webp';
import watermelon from './images/sizes/watermelon.webp';
import babyWeek01 from './images/weeks/week-01.webp';
import babyWeek02 from './images/weeks/week-02.webp';
import babyWeek03 from './images/weeks/week-03.webp';
import babyWeek04 from './images/weeks/week-04.webp';
import babyWeek05 from './images/weeks/week-05.webp';
import babyWeek06 from './images/weeks/week-06.webp';
import babyWeek07 from './images/weeks/week-07.webp';
import babyWeek08 from './images/weeks/week-08.webp';
import babyWeek09 from './images/weeks/week-09.webp';
import babyWeek10 from './images/weeks/week-10.webp';
import babyWeek11 from './images/weeks/week-11.webp';
import babyWeek12 from './images/weeks/week-12.webp';
import babyWeek13 from './images/weeks/week-13.webp';
import babyWeek14 from './images/weeks/week-14.webp';
import babyWeek15 from './images/weeks/week-15.webp';
import babyWeek16 from './images/weeks/week-16.webp';
import babyWeek17 from './images/weeks/week-17.webp';
import babyWeek18 from './images/weeks/week-18.webp';
import babyWeek19 from './images/weeks/week-19.webp';
import babyWeek20 from './images/weeks/week-20.webp';
import babyWeek21 from './images/weeks/week-21.webp';
import babyWeek22 from './images/weeks/week-22.webp';
import babyWeek23 from './images/weeks/week-23.webp';
import babyWeek24 from './images/weeks/week-24.webp';
import babyWeek25 from './images/weeks/week-25.webp';
import babyWeek26 from './images/weeks/week-26.webp';
import babyWeek27 from './images/weeks/week-27.webp';
import babyWeek28 from './images/weeks/week-28.webp';
import babyWeek29 from './images/weeks/week-29.webp';
import babyWeek30 from './images/weeks/week-30.webp';
import babyWeek31 from './images/weeks/week-31.webp';
import babyWeek32 from './images/weeks/week-32.webp';
import babyWeek33 from './images/weeks/week-33.webp';
import babyWeek34 from './images/weeks/week-34.webp';
import babyWeek35 from './images/weeks/week-35.webp';
import babyWeek36 from './images/weeks/week-36.webp';
import babyWeek37 from './images/weeks/week-37.webp';
import babyWeek38 from './images/weeks/week-38.webp';
import babyWeek39 from './images/weeks/week-39.webp';
import babyWeek40 from './images/weeks/week-40.webp';
import babyWeek41 from './images/weeks/week-41.webp';
import babyWeek42 from './images/weeks/week-42.webp';

/** Bundled images, keyed by the values of `images` in content/weeks.json. */
export const weekImages: Record<string, ImageSourcePropType> = {
  'weeks/week-01': babyWeek01,
  'weeks/week-02': babyWeek02,
  'weeks/week-03': babyWeek03,
  'weeks/week-04': babyWeek04,
  'weeks/week-05': babyWeek05,
  'weeks/week-06': babyWeek06,
  'weeks/week-07': babyWeek07,
  'weeks/week-08': babyWeek08,
  'weeks/week-09': babyWeek09,
  'weeks/week-10': babyWeek10,
  'weeks/week-11': babyWeek11,
  'weeks/week-12': babyWeek12,
  'weeks/week-13': babyWeek13,
  'weeks/week-14': babyWeek14,
  'weeks/week-15': babyWeek15,
  'weeks/week-16': babyWeek16,
  'weeks/week-17': babyWeek17,
  'weeks/week-18': babyWeek18,
  'weeks/week-19': babyWeek19,
  'weeks/week-20': babyWeek20,
  'weeks/week-21': babyWeek21,
  'weeks/week-22': babyWeek22,
  'weeks/week-23': babyWeek23,
  'weeks/week-24': babyWeek24,
  'weeks/week-25': babyWeek25,
  'weeks/week-26': babyWeek26,
  'weeks/week-27': babyWeek27,
  'weeks/week-28': babyWeek28,
  'weeks/week-29': babyWeek29,
  'weeks/week-30': babyWeek30,
  'weeks/week-31': babyWeek31,
  'weeks/week-32': babyWeek32,
  'weeks/week-33': babyWeek33,
  'weeks/week-34': babyWeek34,
  'weeks/week-35': babyWeek35,
  'weeks/week-36': babyWeek36,
  'weeks/week-37': babyWeek37,
  'weeks/week-38': babyWeek38,
  'weeks/week-39': babyWeek39,
  'weeks/week-40': babyWeek40,
  'weeks/week-41': babyWeek41,
  'weeks/week-42': babyWeek42,
  'body/week-04': bodyWeek04,
  'body/week-08': bodyWeek08,
  'body/week-12': bodyWeek12,
  'body/week-16': bodyWeek16,
  'body/week-20': bodyWeek20,
  'body/week-24': bodyWeek24,
  'body/week-28': bodyWeek28,
  'body/week-32': bodyWeek32,
  'body/week-36': bodyWeek36,
  'body/week-40': bodyWeek40,
  'sizes/aubergine': aubergine,
  'sizes/avocado': avocado,
  'sizes/backpack': backpack,
  'sizes/baguette': baguette,
  'sizes/banana': banana,
  'sizes/blueberry': blueberry,
  'sizes/butternut-squash': butternutSquash,
  'sizes/cantaloupe': cantaloupe,
  'sizes/carrot': carrot,
  'sizes/cat': cat,
  'sizes/cauliflower': cauliflower,
  'sizes/cherry': cherry,
  'sizes/chestnut': chestnut,
  'sizes/coconut': coconut,
  'sizes/corn-cob': cornCob,
  'sizes/cos-lettuce': cosLettuce,
  'sizes/cucumber': cucumber,
  'sizes/flowers': flowers,
  'sizes/honeydew-melon': honeydewMelon,
  'sizes/kidney-bean': kidneyBean,
  'sizes/kiwi-fruit': kiwiFruit,
  'sizes/leek': leek,
  'sizes/lemon': lemon,
  'sizes/lime': lime,
  'sizes/mango': mango,
  'sizes/pea': pea,
  'sizes/pear': pear,
  'sizes/penguin': penguin,
  'sizes/pepper': pepper,
  'sizes/pineapple': pineapple,
  'sizes/poppy-seed': poppySeed,
  'sizes/pumpkin': pumpkin,
  'sizes/rabbit': rabbit,
  'sizes/salt-grain': saltGrain,
  'sizes/sesame-seed': sesameSeed,
  'sizes/sloth': sloth,
  'sizes/strawberry': strawberry,
  'sizes/teddy-bear': teddyBear,
  'sizes/watermelon': watermelon,
};
