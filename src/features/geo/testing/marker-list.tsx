import { Button } from 'react-native';

/** Stands in for `MapView`: a plain list of its markers. */
export function MapView({ stations, subject, onChoose }) {
  return stations.map((station) => (
    <Button
      key={station.id}
      title={`${station === subject.station ? 'Centre' : 'Marker'}: ${station.nameEn}`}
      onPress={() => onChoose(station.id)}
    />
  ));
}
