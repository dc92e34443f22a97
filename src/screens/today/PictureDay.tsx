import { useState, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { useFamily } from '../../context/FamilyContext';
import { TileDay } from '../tiles/TileDay';
import { AssigneeHeading } from './AssigneeHeading';

/** As on a small phone, until the real width is known. */
const FIRST_WIDTH = 296;

/** A child's own day, in the tiles of the board. */
export function PictureDay(day: Omit<ComponentProps<typeof TileDay>, 'width'>): ReactNode {
  const { me } = useFamily();
  const [width, setWidth] = useState(FIRST_WIDTH);
  if (day.todays.length === 0 && day.stillToDo.length === 0) return null;
  return (
    <View className="gap-2 rounded-card bg-card p-3">
      <AssigneeHeading member={me} occurrences={day.todays} />
      {/* A tab that is out of sight has no width. */}
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
        <TileDay {...day} width={width} />
      </View>
    </View>
  );
}
