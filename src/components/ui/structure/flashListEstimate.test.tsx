import { AverageWindow } from '@shopify/flash-list/dist/utils/AverageWindow';

// A covered screen measures its rows as 0 high. In FlashList 2.0.2, which Expo pins, rounding then
// made the estimated row height negative, and the list never rendered or measured a row again.
test('FlashList’s estimated row height does not become negative', () => {
  const estimate = new AverageWindow(5, 200);

  for (const height of [58, 58, 58, 0, 0, 0, 0, 0]) estimate.addValue(height);

  expect(estimate.currentValue).toBeGreaterThanOrEqual(0);
});
