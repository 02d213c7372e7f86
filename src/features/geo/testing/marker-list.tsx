import { Button } from 'react-native';

/** Stands in for `MapView`: a plain list of its markers. */
export function MapView({ stations, centre, onChoose }) {
  return stations.map((station) => (
    <Button
      key={station.id}
      title={`${station === centre ? 'Centre' : 'Marker'}: ${station.nameEn}`}
      onPress={() => onChoose(station.id)}
    />
  ));
}
