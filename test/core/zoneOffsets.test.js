import { parseWallTime } from '../../util/core/days';
import { readOffset } from '../../util/core/zoneOffsets';

/** Like Hermes on iOS: accepts listed names, and the device's once the default has been read. */
function restrictZoneNames(listedZones, deviceZone) {
  const { DateTimeFormat } = Intl;
  const acceptedZones = new Set(listedZones);
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (!options?.timeZone) acceptedZones.add(deviceZone);
    else if (!acceptedZones.has(options.timeZone)) throw new RangeError('Incorrect timeZone');
    return new DateTimeFormat(locale, options);
  });
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['an unlisted device zone', 'Canada/Eastern', -300],
  ['a zone listed under another name', 'Asia/Kolkata', 330],
])('reads the offset of %s', (_, zone, expected) => {
  restrictZoneNames(['Asia/Calcutta'], 'Canada/Eastern');
  expect(readOffset(parseWallTime('2027-01-08'), zone)).toBe(expected);
});
