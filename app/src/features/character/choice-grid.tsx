// A labelled grid of picture tiles or colour dabs that fills its width evenly.
import type { ReactNode } from 'react';
import { SvgView } from '../../ui/svg-view';
import { Tile, TileGroup } from '../../ui/tile';
import type { Tint } from '../../ui/tokens';

const GAP = 12;

interface ChoiceGridProps<Id extends string> {
  label: string;
  ids: readonly Id[];
  names: Record<Id, string>;
  /** A list, where several can be picked. */
  picked: Id | readonly Id[];
  onPick: (id: Id) => void;
  width: number;
  /** The narrowest that a tile may be. */
  least: number;
  picture?: (id: Id) => string;
  swatches?: Record<Id, string>;
  tints?: Record<Id, Tint>;
}

export function ChoiceGrid<Id extends string>(props: ChoiceGridProps<Id>): ReactNode {
  const { label, ids, names, picked, onPick, width, least, picture, swatches, tints } = props;
  const columns = Math.floor((width + GAP) / (least + GAP));
  const side = Math.floor((width + GAP) / columns - GAP);
  const pictureSide = Math.min(side - 8, 80);
  const multiple = typeof picked !== 'string';
  return (
    <TileGroup label={label} multiple={multiple} style={{ columnGap: GAP }}>
      {ids.map((id) => {
        const selected = multiple ? picked.includes(id) : picked === id;
        return (
          <Tile
            key={id}
            label={names[id]}
            selected={selected}
            multiple={multiple}
            swatch={swatches?.[id]}
            tint={tints?.[id] ?? (selected ? 'lilac' : 'cream')}
            onPress={() => onPick(id)}
            style={{ width: side, minHeight: swatches && side }}
          >
            {picture && <SvgView svg={picture(id)} width={pictureSide} height={pictureSide} />}
          </Tile>
        );
      })}
    </TileGroup>
  );
}
