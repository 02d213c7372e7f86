/** A phone reports each move of a row, so a FlatList's own cell serves. */
export const ListCell = undefined;
