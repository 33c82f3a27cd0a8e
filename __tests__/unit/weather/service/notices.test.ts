import { ApiError } from '@/models/apiError';
import { notamCell } from '@/services/weather/notamFetcher';
import { AREA, BOISE, notam, relaunch, rig, SEATTLE, tfrs } from './setup';

describe('TFRs and NOTAMs', () => {
  const WHOLE = 'NOTAM-TFR 7/1000 071200Z WHOLE TEXT 2701071400-2701091400';

  beforeEach(async () => {
    rig.server.fetchTfrs = [notam(WHOLE, 'internet', [AREA])];
    await rig.weather.refreshAlong([SEATTLE]);
  });

  test('after a failure the cache has its age, and beyond its area TFRs are unknown', async () => {
    const fetchedAt = rig.clock.now();
    rig.server.failure = new ApiError('refused', 500);
    await rig.wait(3 * 3600);
    await rig.weather.refreshAlong([SEATTLE, BOISE]);
    expect(rig.weather.tfrsAlong([SEATTLE])).toEqual({
      confirmedAt: fetchedAt,
      stale: true,
      failing: false,
      count: 1,
    });
    expect(rig.weather.tfrsAlong([BOISE]).confirmedAt).toBeNull();
  });

  test('an answer is as old as the backend’s source, and an unconfirmed one withdraws nothing', async () => {
    Object.assign(rig.server, { fetchTfrs: [], confirmedAt: {} });
    await rig.weather.refreshAlong([SEATTLE, BOISE]);
    expect(rig.weather.tfrsAlong([BOISE]).confirmedAt).toBeNull();
    rig.server.confirmedAt = { tfrs: '2027-01-07T12:00:00.000Z' };
    await rig.weather.refreshAlong([SEATTLE, BOISE]);
    expect([SEATTLE, BOISE].map((place) => rig.weather.tfrsAlong([place]).stale)).toEqual([
      false,
      true,
    ]);
    expect(tfrs()).toHaveLength(1);
  });

  test('a whole list withdraws what it leaves out, but only within its own area', async () => {
    rig.server.fetchTfrs = [];
    await rig.weather.refreshAlong([BOISE]);
    expect(tfrs()).toHaveLength(1);
    await rig.weather.refreshAlong([SEATTLE]);
    expect(tfrs()).toEqual([]);
  });

  test('a newer copy that is cut off or shapeless confirms the whole one and replaces none of it', async () => {
    await rig.wait(3600);
    const heardAt = rig.clock.now();
    rig.weather.receiveNotam(notam('NOTAM-TFR 7/1000 071300Z WHO(INCMPL)'));
    await rig.wait(1);
    expect(tfrs()).toMatchObject([
      {
        text: expect.stringContaining('WHOLE TEXT'),
        shape: { features: [AREA] },
        confirmedAt: heardAt,
      },
    ]);
    rig.weather.receiveNotam(notam(WHOLE.replace('071200Z', '071300Z')));
    await rig.wait(1);
    expect(tfrs()).toMatchObject([{ source: 'adsb', shape: { features: [AREA] } }]);
  });

  test('ADS-B cancels a notice, even one heard a moment ago, and never makes an area or an airport known', async () => {
    relaunch();
    rig.weather.receiveNotam(notam(WHOLE, 'adsb', [AREA]));
    rig.weather.receiveNotam(notam('!SEA 01/001 SEA RWY 16L CLSD'));
    rig.weather.receiveNotam(notam('!SEA 01/002 SEA TWY A CLSD'));
    rig.weather.cancelNotam('SEA 01/002');
    await rig.wait(1);
    expect(rig.weather.tfrsAlong([SEATTLE])).toMatchObject({ confirmedAt: null, count: 1 });
    expect(rig.weather.notamStore.getState().get('SEA')).toMatchObject({
      checkedAt: null,
      notams: [{ id: 'SEA 01/001' }],
    });
    rig.weather.cancelNotam('7/1000');
    expect(tfrs()).toEqual([]);
  });

  describe('an airport’s list', () => {
    const [SEA, BFI] = ['SEA', 'BFI'].map((faaId) => ({
      ...SEATTLE,
      faaId,
      country: 'US',
      isPublic: true,
    }));
    const listOf = (id: string) => rig.weather.notamStore.getState().get(id);
    const refresh = () => rig.weather.fetchers.notams.refresh([notamCell(SEA)]);
    beforeEach(() => {
      rig.database.all = async () => [BFI, SEA];
      rig.weather.fetchers.notams.keepFor([SEA]);
    });

    test('is unknown while the backend has no NOTAM feed', async () => {
      rig.server.confirmedAt = { tfrs: '2027-01-07T18:00:00.000Z' };
      await refresh();
      expect(listOf('SEA')).toEqual({ checkedAt: null, failing: true, notams: [] });
      rig.server.confirmedAt = null;
      await refresh();
      expect(listOf('SEA')).toEqual({ checkedAt: rig.clock.now(), failing: false, notams: [] });
    });

    test('comes from its cell’s answer with no new request, and brings back nothing cancelled', async () => {
      rig.server.fetchNotams = [notam('!BFI 01/001 BFI RWY 14R CLSD', 'internet')];
      await refresh();
      expect(listOf('BFI')).toBeUndefined();
      rig.weather.fetchers.notams.keepFor([BFI]);
      expect(listOf('BFI').notams).toHaveLength(1);
      rig.weather.cancelNotam('BFI 01/001');
      rig.weather.fetchers.notams.keepFor([BFI]);
      expect(listOf('BFI').notams).toEqual([]);
      expect(rig.asked.fetchNotams).toEqual([['BFI', 'SEA']]);
    });
  });
});
