interface Point {
  latitude: number;
  longitude: number;
}

const KILOMETRES_PER_DEGREE = 111.2;

/** Only cities have coordinates. */
export function isCity<TLocation extends { kind: string }>(
  location: TLocation,
): location is TLocation & Point {
  return location.kind === 'city';
}

/** An equirectangular approximation, adequate between neighbouring settlements. */
function measureKilometres(from: Point, to: Point): number {
  const longitudeScale = Math.cos((from.latitude * Math.PI) / 180);
  return (
    KILOMETRES_PER_DEGREE *
    Math.hypot(to.latitude - from.latitude, (to.longitude - from.longitude) * longitudeScale)
  );
}

export function findNearest<TPoint extends Point>(
  origin: Point,
  candidates: TPoint[],
  maxKilometres = Infinity,
): TPoint | undefined {
  return candidates
    .filter(candidate => measureKilometres(origin, candidate) <= maxKilometres)
    .sort((left, right) => measureKilometres(origin, left) - measureKilometres(origin, right))[0];
}
