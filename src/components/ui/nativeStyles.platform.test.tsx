// NativeWind registers React Native's components by itself, except under Jest.
import 'react-native-css-interop/dist/runtime/components';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { loadAsync } from 'expo-font';
import { StyleSheet } from 'nativewind';
import { Platform } from 'react-native';
import { colors, withOpacity } from '@/src/theme/colors';
import { fontAssets } from '@/src/theme/fontAssets';
import { compileNativeStyles } from '@/test/support/styles/compileNativeStyles';
import { findClassNames } from '@/test/support/styles/findClassNames';
import { Button, Card, Chip, IconButton, RadioCard, SegmentedControl, Text } from '.';

const nativeStyles = compileNativeStyles(Platform.OS);
const classNames = findClassNames('src');
const options = [{ value: 'week', label: 'Week' }];
const onPress = () => {};

beforeAll(async () => {
  StyleSheet.registerCompiled(nativeStyles);
  await loadAsync(fontAssets);
});

describe('class names in src', () => {
  test('are found in props, templates and lookup tables', () => {
    expect(classNames).toEqual(expect.arrayContaining(['h-px', 'w-[52px]', 'text-overline']));
  });

  test('all compile to a native style', () => {
    const unknownClassNames = classNames.filter((name) => !nativeStyles.rules?.[name]);

    expect(unknownClassNames).toEqual([]);
  });

  test('use no property or value that React Native lacks', () => {
    const webOnlyClassNames = classNames.filter((name) => nativeStyles.rules?.[name]?.warnings);

    expect(webOnlyClassNames).toEqual([]);
  });
});

describe('Text', () => {
  test.each([
    ['amount', 'Inter_800ExtraBold', 40, 48],
    ['title', 'Inter_800ExtraBold', 24, 28],
    ['body', 'Inter_500Medium', 16, 24],
    ['labelStrong', 'Inter_600SemiBold', 14, 20],
    ['captionStrong', 'Inter_700Bold', 12, 16],
  ] as const)('%s resolves to %s at %i/%i', (variant, fontFamily, fontSize, lineHeight) => {
    render(<Text variant={variant}>Lille</Text>);

    expect(screen.root).toHaveStyle({ fontFamily, fontSize, lineHeight });
  });

  test('sets no fontWeight, with which Android would fall back to the system font', () => {
    render(<Text variant="bodyStrong">Lille</Text>);

    expect(screen.root.props.style).not.toHaveProperty('fontWeight');
  });

  test('merges its color with its layout classes', () => {
    render(
      <Text color="danger" className="text-center">
        Lille
      </Text>,
    );

    expect(screen.root).toHaveStyle({ color: colors.danger, textAlign: 'center' });
  });
});

describe('touch targets', () => {
  test.each([
    ['Button', { minHeight: 56 }, () => <Button label="Week" onPress={onPress} />],
    [
      'small Button',
      { minHeight: 48 },
      () => <Button label="Week" size="small" onPress={onPress} />,
    ],
    [
      'IconButton',
      { height: 48, width: 48 },
      () => <IconButton label="Week" icon="add" onPress={onPress} />,
    ],
    ['Chip', { minHeight: 48 }, () => <Chip label="Week" isSelected onPress={onPress} />],
    ['RadioCard', { minHeight: 56 }, () => <RadioCard title="Week" isSelected onPress={onPress} />],
    [
      'SegmentedControl',
      { minHeight: 48, minWidth: 48 },
      () => <SegmentedControl label="Period" options={options} value="week" onChange={onPress} />,
    ],
  ])('%s resolves to %j', (_name, expectedSize, Control) => {
    render(<Control />);

    expect(screen.getByRole(/^(button|radio)$/)).toHaveStyle(expectedSize);
  });
});

describe('Button', () => {
  test('resolves a translucent palette color', () => {
    render(<Button label="Delete" variant="danger" onPress={onPress} />);

    expect(screen.root).toHaveStyle({ backgroundColor: withOpacity('danger', 0.1).toLowerCase() });
  });

  test('lowers its opacity while pressed', () => {
    render(<Button label="Save" onPress={onPress} />);

    fireEvent(screen.root, 'pressIn');

    expect(screen.root).toHaveStyle({ opacity: expect.closeTo(0.7) });
  });
});

test('a compact SegmentedControl has no growing segment, which Yoga would stretch', () => {
  render(
    <SegmentedControl isCompact label="Period" options={options} value="week" onChange={onPress} />,
  );

  expect(screen.getByRole('radio')).toHaveStyle({ flexGrow: 0 });
});

describe('Card', () => {
  test('resolves its radius, padding and background', () => {
    render(<Card>{null}</Card>);

    expect(screen.root).toHaveStyle({
      borderRadius: 24,
      padding: 16,
      backgroundColor: colors.card.toLowerCase(),
    });
  });

  test('gives accentColor precedence over its border class', () => {
    render(<Card accentColor="warning">{null}</Card>);

    expect(screen.root).toHaveStyle({ borderColor: withOpacity('warning', 0.55) });
  });
});
