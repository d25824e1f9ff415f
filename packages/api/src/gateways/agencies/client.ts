import type { AgencyFault } from "./fault";
import { request, type AgencyReply } from "./request";
import { agencyCap, serviceThrottle, type ServiceThrottle } from "./throttle";

export interface AgencyService {
  id: string;
  /** Services of one country share their agency's cap. */
  country: string;
  basic?: string;
}

export interface AgencyClient {
  /** `read` runs inside the throttle, so that a reply which it refuses counts as a failure. */
  get<Result>(
    service: AgencyService,
    url: string,
    read: (reply: AgencyReply) => Promise<Result> | Result,
  ): Promise<Result>;
  failing(service: AgencyService): boolean;
}

export interface AgencyClientOptions {
  requestsPerSecond: number;
  timeoutMs: number;
  now: () => number;
  /** A service has failed so often that it is left alone for a while. */
  onRest: (serviceId: string, fault: AgencyFault) => void;
}

export function createAgencyClient(options: AgencyClientOptions): AgencyClient {
  const caps = new Map<string, ReturnType<typeof agencyCap>>();
  const throttles = new Map<string, ServiceThrottle>();

  function throttleOf({ id, country }: AgencyService): ServiceThrottle {
    const cap = caps.get(country) ?? agencyCap(options.requestsPerSecond);
    const throttle =
      throttles.get(id) ?? serviceThrottle(cap, options.now, (fault) => options.onRest(id, fault));
    caps.set(country, cap);
    throttles.set(id, throttle);
    return throttle;
  }

  return {
    get: (service, url, read) =>
      throttleOf(service).run(async () =>
        read(await request(url, { basic: service.basic, timeoutMs: options.timeoutMs })),
      ),
    failing: (service) => throttleOf(service).failing(),
  };
}
