import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { SourceHealthService } from '../../src/health/source-health.service.js';
import { MetricsServer } from '../../src/metrics/metrics-server.js';
import { setUpAlerts } from '../support/alerts.js';
import { advanceClock } from '../support/clock.js';
import { setUpTestApp } from '../support/test-app.js';

describe('without METRICS_PORT', () => {
  const app = setUpTestApp();

  it('no metrics server listens', () => {
    expect(app.get(MetricsServer).url).toBeNull();
  });
});

describe('the metrics', () => {
  const fixture = setUpAlerts({ METRICS_PORT: '0' });
  const { app } = fixture;

  async function listMetricLines() {
    const response = await supertest(app.get(MetricsServer).url!).get('/metrics');
    return response.text.split('\n');
  }

  it("are not served on the API's port", async () => {
    const response = await app.request().get('/metrics');

    expect(response.status).toBe(404);
  });

  it('are served on loopback by default', () => {
    expect(app.get(MetricsServer).url).toContain('//127.0.0.1:');
  });

  it("report the time since a source's last success", async () => {
    await app.get(SourceHealthService).recordSuccess('push-gateway');

    advanceClock({ seconds: 42 });

    expect(await listMetricLines()).toContain(
      'candlewire_source_age_seconds{source="push-gateway"} 42',
    );
  });

  it('report a failing source', async () => {
    await app.get(SourceHealthService).recordFailure('push-gateway', new Error('Refused'));

    expect(await listMetricLines()).toContain('candlewire_source_failing{source="push-gateway"} 1');
  });

  it('report the depth of the outbox', async () => {
    await fixture.fireAlert();

    expect(await listMetricLines()).toContain('candlewire_push_outbox_depth{channel="alerts"} 1');
  });

  it('report the time from a firing to its delivery', async () => {
    await fixture.fireAlert();
    advanceClock({ seconds: 3 });

    await fixture.deliverPushes();

    expect(await listMetricLines()).toContain('candlewire_alert_latency_seconds_sum 3');
  });

  it('report on the process during a database outage', async () => {
    await app.testDatabase.startOutage();

    const lines = await listMetricLines().finally(() => app.testDatabase.endOutage());

    expect(lines).toContainEqual(expect.stringMatching(/^process_resident_memory_bytes \d+/));
  });
});
