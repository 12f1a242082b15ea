import fastify from 'fastify'
import { Gauge, Histogram, Registry, collectDefaultMetrics, exponentialBuckets } from 'prom-client'
import { SECOND_MS } from '@takesheet/common/time.js'

// 0.1 s to 27 minutes.
const JOB_DURATION_BUCKETS = exponentialBuckets(0.1, 4, 8)

function createRequestHistogram (server) {
  const histogram = new Histogram({
    name: 'takesheet_http_request_duration_seconds',
    help: 'Duration of HTTP requests',
    labelNames: ['method', 'route', 'status'],
    registers: []
  })
  server.addHook('onResponse', async (request, reply) => {
    // The pattern, not the URL, which would expose tokens and give unbounded label values.
    const route = request.routeOptions.url ?? 'unmatched'
    histogram.labels(request.method, route, reply.statusCode).observe(reply.elapsedTime / SECOND_MS)
  })
  return histogram
}

function createJobHistogram ({ jobs }) {
  const histogram = new Histogram({
    name: 'takesheet_job_duration_seconds',
    help: 'Duration of job attempts in this process',
    labelNames: ['queue', 'outcome'],
    buckets: JOB_DURATION_BUCKETS,
    registers: []
  })
  jobs.events.on('jobEnded', ({ queueName, outcome, durationMs }) => {
    histogram.labels(queueName, outcome).observe(durationMs / SECOND_MS)
  })
  return histogram
}

function createQueueGauge ({ jobs, log }) {
  return new Gauge({
    name: 'takesheet_waiting_jobs',
    help: 'Jobs that wait for any worker',
    labelNames: ['queue'],
    registers: [],
    async collect () {
      this.reset()
      try {
        const queues = await jobs.countWaitingJobs()
        for (const { name, jobCount } of queues) this.labels(name).set(jobCount)
      } catch (error) {
        // The other metrics matter most during a database outage, so the scrape continues.
        log.warn({ err: error }, 'waiting jobs could not be counted')
      }
    }
  })
}

function createGauge (name, help, getValue) {
  return new Gauge({ name, help, registers: [], async collect () { this.set(await getValue()) } })
}

function createRegistry (server) {
  const { database, realtime, storage } = server.context
  const metrics = [
    createRequestHistogram(server),
    createJobHistogram(server.context),
    createQueueGauge(server.context),
    createGauge('takesheet_sockets', 'Sockets connected to this process', realtime.getSocketCount),
    createGauge('takesheet_media_free_bytes', 'Free space for media', storage.getFreeByteCount),
    createGauge(
      'takesheet_database_waiting_queries',
      'Queries that wait for a pooled connection',
      () => database.client.pool.numPendingAcquires()
    )
  ]
  const registry = new Registry()
  for (const metric of metrics) registry.registerMetric(metric)
  collectDefaultMetrics({ register: registry })
  return registry
}

/** Serves `GET /metrics` on METRICS_PORT, never on the public port. */
export function registerMetrics (server) {
  const { config, log } = server.context
  const registry = createRegistry(server)
  const metricsServer = fastify()
  metricsServer.get('/metrics', async (request, reply) => {
    return reply.type(registry.contentType).send(await registry.metrics())
  })

  server.addHook('onReady', async () => {
    const baseUrl = await metricsServer.listen({
      host: config.metricsHost, port: config.metricsPort
    })
    log.info({ metricsUrl: `${baseUrl}/metrics` }, 'serving metrics')
  })
  server.addHook('onClose', async () => metricsServer.close())
}
