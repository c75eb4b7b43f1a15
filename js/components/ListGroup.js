import {Children} from 'react';
import {View} from 'react-native';
import {usePalette} from '../theme/ToneProvider';
import {Card} from './Card';

/** A card that separates its rows with dividers. */
export function ListGroup({children, ...cardProps}) {
  const dividerStyle = {borderTopWidth: 1, borderColor: usePalette().divider};
  return (
    <Card {...cardProps}>
      {Children.toArray(children).map((child, index) => (
        <View key={child.key} style={index > 0 && dividerStyle}>
          {child}
        </View>
      ))}
    </Card>
  );
}
