import { parseDuration } from '../../../src/redux/photography/reading/index.js';
import times from '../../fixtures/times.json';

test.each(times)('time "$text" in $language', ({ text, language, seconds, refused }) => {
  expect(parseDuration(text, language)).toMatchObject(
    refused ? { error: expect.any(String) } : { seconds: expect.closeTo(seconds, 9) },
  );
});
