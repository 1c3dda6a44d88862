import type { MapStyleElement } from 'react-native-maps';

// Google Maps styles, for Android. Apple Maps follows the userInterfaceStyle prop instead.

const HIDDEN_FEATURES: MapStyleElement[] = [
  { featureType: 'poi', stylers: [{ visibility: 'off' }] },
  { featureType: 'transit', stylers: [{ visibility: 'off' }] },
];

export const GOOGLE_MAP_STYLES: Record<'light' | 'dark', MapStyleElement[]> = {
  light: [
    { featureType: 'landscape', elementType: 'geometry', stylers: [{ color: '#f3f5f8' }] },
    { featureType: 'road.highway', elementType: 'geometry', stylers: [{ color: '#cbd2de' }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: '#c3d8f7' }] },
    { elementType: 'labels.text.fill', stylers: [{ color: '#535c6a' }] },
    ...HIDDEN_FEATURES,
  ],
  dark: [
    { elementType: 'geometry', stylers: [{ color: '#21252c' }] },
    { featureType: 'administrative', elementType: 'geometry.stroke', stylers: [{ color: '#4a515e' }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: '#383e49' }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: '#132030' }] },
    { elementType: 'labels.text.fill', stylers: [{ color: '#a0a6b1' }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: '#101216' }] },
    ...HIDDEN_FEATURES,
  ],
};
