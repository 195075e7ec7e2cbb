import { render, screen } from '@testing-library/react-native';
import { processColor, Text } from 'react-native';

import { Gradient } from '../../../../src/core/platform/native/Gradient';

const COLORS = ['#241C66', '#D9588A'];

it('draws the colors from the top left corner to the bottom right', () => {
  render(<Gradient colors={COLORS} />);

  expect(screen.root.props).toMatchObject({
    colors: COLORS.map(color => processColor(color)),
    startPoint: { x: 0, y: 0 },
    endPoint: { x: 1, y: 1 },
  });
});

it('renders its children', () => {
  render(
    <Gradient colors={COLORS}>
      <Text>3 days</Text>
    </Gradient>,
  );

  expect(screen.getByText('3 days')).toBeVisible();
});
