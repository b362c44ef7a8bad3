import '@/i18n/i18n';
import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { Text } from '../Text';
import { BottomSheet } from './BottomSheet';
import { SheetHost } from './SheetHost';

function Page({ sheetTitles }) {
  return (
    <NavigationContainer>
      <SheetHost>
        <Text>Page</Text>
        {sheetTitles.map(title => (
          <BottomSheet key={title} title={title} onClose={() => undefined} />
        ))}
      </SheetHost>
    </NavigationContainer>
  );
}

/** TalkBack ignores `accessibilityViewIsModal`, which the library's own check would honor. */
function isHiddenFromTalkBack(text) {
  let element = screen.getByText(text, { includeHiddenElements: true });
  while (element && element.props.importantForAccessibility !== 'no-hide-descendants')
    element = element.parent;
  return element !== null;
}

it('hides everything beneath the top sheet from TalkBack', () => {
  render(<Page sheetTitles={['First', 'Second']} />);

  expect(['Page', 'First', 'Second'].map(isHiddenFromTalkBack)).toEqual([true, true, false]);
});

it('returns the page to TalkBack when the sheet closes', () => {
  render(<Page sheetTitles={['First']} />);

  screen.rerender(<Page sheetTitles={[]} />);

  expect(isHiddenFromTalkBack('Page')).toBe(false);
});
