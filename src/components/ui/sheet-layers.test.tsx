import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ScreenLayer, SheetLayer } from './sheet-layers';

function Layers({ sheetNames }) {
  return (
    <>
      <ScreenLayer>
        <Text>screen</Text>
      </ScreenLayer>
      {sheetNames.map((name) => (
        <SheetLayer key={name}>
          <Text>{name}</Text>
        </SheetLayer>
      ))}
    </>
  );
}

const listAccessibleTexts = () => screen.getAllByText(/./).map(({ props }) => props.children);

it('exposes only the topmost sheet to screen readers', () => {
  render(<Layers sheetNames={['form', 'confirmation']} />);

  expect(listAccessibleTexts()).toEqual(['confirmation']);
});

it('exposes the screen again once the last sheet has closed', () => {
  render(<Layers sheetNames={['form']} />);

  screen.rerender(<Layers sheetNames={[]} />);

  expect(listAccessibleTexts()).toEqual(['screen']);
});
