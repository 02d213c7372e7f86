import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, StyleSheet, Text } from 'react-native';

import { LanguageContext } from '../i18n/use-language';
import { SidewaysScroll } from './sideways-scroll';

const stripIn = (language) => (
  <LanguageContext value={language}>
    <SidewaysScroll>
      <Text>A chip</Text>
    </SidewaysScroll>
  </LanguageContext>
);
const view = () => screen.UNSAFE_getByType(ScrollView);

it('mirrors Persian contents but not the scroll view, and starts at the right', () => {
  render(stripIn('fa'));
  const directionOf = ({ props }) => StyleSheet.flatten(props.style).direction;
  expect(directionOf(view())).toBe('ltr');
  expect(directionOf(screen.UNSAFE_getByType(Text).parent)).toBe('rtl');
  fireEvent(view(), 'contentSizeChange', 900, 44);
  expect(view().instance.scrollToEnd).toHaveBeenCalledWith({ animated: false });
});

it('keeps its distance from the right when a chip grows', () => {
  render(stripIn('fa'));
  fireEvent.scroll(view(), {
    nativeEvent: { contentOffset: { x: 200 }, contentSize: { width: 900 } },
  });
  fireEvent(view(), 'contentSizeChange', 926, 44);
  expect(view().instance.scrollTo).toHaveBeenCalledWith({
    x: 226,
    animated: false,
  });
});

it('starts afresh in the other language', () => {
  render(stripIn('fa'));
  const persian = view().instance;
  screen.rerender(stripIn('en'));
  expect(view().instance === persian).toBe(false);
});
