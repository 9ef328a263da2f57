import { formatPace } from '../units/pace';
import { derivePaceFromRace, FINISH_TIME_FIELD, getPaceField } from './timeFields';

describe('pace field', () => {
  it('rejects 1:10 with the limits (acceptance check 6)', () => {
    expect(getPaceField('metric').parse('1:10')).toEqual({ error: 'Pace must be between 2:30 and 15:00' });
  });

  it('converts the limits to miles', () => {
    expect(getPaceField('imperial').parse('4:01').error).toBe('Pace must be between 4:02 and 24:08');
  });

  it.each([
    ['metric', '2:30'],
    ['metric', '15:00'],
    ['imperial', '4:02'],
    ['imperial', '24:08'],
  ])('accepts the %s limit %s', (unitSystem, text) => {
    expect(getPaceField(unitSystem).parse(text).error).toBeUndefined();
  });

  it.each(['5:75', 'abc', ''])('explains the format for "%s"', (text) => {
    expect(getPaceField('metric').parse(text).error).toBe(
      'Enter your pace as minutes and seconds (00 to 59), like 5:30',
    );
  });
});

describe('finish time field', () => {
  it('accepts one second under 48 hours', () => {
    expect(FINISH_TIME_FIELD.parse('47:59:59')).toEqual({ value: 172_799 });
  });

  it.each(['0:00', '48:00:00'])('rejects %s', (text) => {
    expect(FINISH_TIME_FIELD.parse(text).error).toBe('Finish time must be above zero and under 48 hours');
  });
});

describe('derivePaceFromRace', () => {
  it('gives 5:03 /km for 10 km in 50:00', () => {
    expect(formatPace(derivePaceFromRace(10, 3000, 'metric').value, 'metric')).toBe('5:03');
  });

  it('rejects a marathon time typed as minutes and seconds', () => {
    expect(derivePaceFromRace(42.195, 225, 'metric').error).toBe(
      'That works out at 0:06 /km. Check the distance and the time',
    );
  });
});
