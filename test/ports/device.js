import { validate } from 'uuid';
import { US_LOCALE } from '../../dev/node/services';

/** `create` gives a device in New York. */
export function deviceSuite(create) {
  describe('the Device port', () => {
    test('tells the time and the locale', () => {
      expect(Math.abs(create().now() - Date.now())).toBeLessThan(5000);
      expect(create().locale()).toEqual(US_LOCALE);
    });

    test('makes UUIDs that differ', () => {
      const ids = Array.from({ length: 100 }, create().newId);
      expect(new Set(ids.filter(validate)).size).toBe(100);
    });
  });
}
