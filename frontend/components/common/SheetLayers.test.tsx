import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ScreenLayer, SheetLayer } from './SheetLayers';

function Layers({ sheetNames }: { sheetNames: string[] }) {
  return (
    <>
      <ScreenLayer>
        <Text>Screen</Text>
      </ScreenLayer>
      {sheetNames.map((name) => (
        <SheetLayer key={name}>
          <Text>{name}</Text>
        </SheetLayer>
      ))}
    </>
  );
}

function listAccessibleTexts(): string[] {
  return screen.getAllByText(/./).map(({ props }) => props.children);
}

it('exposes only the topmost sheet to screen readers', () => {
  render(<Layers sheetNames={['Form', 'Date picker']} />);
  expect(listAccessibleTexts()).toEqual(['Date picker']);
});

it('exposes the screen again once the last sheet has closed', () => {
  render(<Layers sheetNames={['Form']} />);
  screen.rerender(<Layers sheetNames={[]} />);
  expect(listAccessibleTexts()).toEqual(['Screen']);
});
