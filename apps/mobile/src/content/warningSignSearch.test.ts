import { findWarningSigns } from './warningSignSearch';

const NO_SIGNS = { emergency: [], urgent: [] };

it.each([
  ['Bleeding at 30 weeks', /any bleeding/i],
  ['baby not moving', /baby moves less/],
  ['baby hasn’t kicked today', /baby moves less/],
  ['moving less', /baby moves less/],
  ['my water just broke', /fluid leaking/],
  ['cramping', /cramps/],
  ['blurry vision', /vision/],
  ['calf pain', /swollen leg/],
  ['fever', /temperature/],
  ['dizzy', /fainting/i],
  ['itchy hands', /itching/i],
  ['I fell', /a fall/i],
  ['burning when I pee', /when you wee/],
  ['cant keep anything down', /being sick/i],
  ['suicidal', /harming yourself/],
])('finds the urgent sign in pregnancy for "%s"', (query, expectedSign) => {
  expect(findWarningSigns(query, 'pregnancy').urgent.join()).toMatch(expectedSign);
});

it.each([
  ['chest pain', 'pregnancy', /chest pain/i],
  ['can’t breathe', 'pregnancy', /struggling to breathe/],
  ['heavy bleeding', 'loss', /soaking a pad/],
  ['baby won’t wake up', 'newParents', /woken/],
  ['baby not moving', 'newParents', /floppy/i],
] as const)('finds the emergency sign for "%s" (%s)', (query, audience, expectedSign) => {
  expect(findWarningSigns(query, audience).emergency.join()).toMatch(expectedSign);
});

it.each([
  ['baby won’t eat', /not feeding/i],
  ['jaundice', /yellow skin/i],
])('finds the urgent sign in a newborn for "%s"', (query, expectedSign) => {
  expect(findWarningSigns(query, 'newParents').urgent.join()).toMatch(expectedSign);
});

it('names no baby after a loss', () => {
  expect(findWarningSigns('want to hurt myself', 'loss').urgent).toEqual([
    'Thoughts of harming yourself',
  ]);
});

it.each(['bleeding gums', 'blood test', 'baby clothes', 'stitches', 'fall asleep', 'baby blues'])(
  'finds no sign for "%s"',
  (query) => {
    expect(findWarningSigns(query, 'pregnancy')).toEqual(NO_SIGNS);
  },
);
