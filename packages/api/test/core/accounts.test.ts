import { getMe, logIn, logOut, refreshSession, signUp } from "@hgm/shared/api/auth";
import { CallFailure, createClient } from "@hgm/shared/api/client";
import { describe, expect, it } from "vitest";
import { users } from "../../src/db/schema/accounts";
import { newPerson, PASSWORD, personOf } from "../support/people";
import { serverForFile, startTestServer } from "../support/server";

const server = serverForFile({ ACCESS_TOKEN_SECONDS: "900" });
const visitor = (url = server.url) => createClient({ baseUrl: url });
const refresh = (refreshToken) => visitor().call(refreshSession, { body: { refreshToken } });

describe("signing up and in", () => {
  it("ignores the case of an e-mail address and the spaces around it", async () => {
    const { user } = await visitor().call(signUp, {
      body: { email: " Åsa@Example.ORG ", password: PASSWORD },
    });
    expect(user).toMatchObject({ email: "åsa@example.org", displayName: "åsa", tier: "free" });
    expect(
      (await visitor().call(logIn, { body: { email: "ÅSA@example.org\n", password: PASSWORD } }))
        .user.id,
    ).toBe(user.id);
    await expect(
      visitor().call(signUp, { body: { email: "åsa@EXAMPLE.org", password: PASSWORD } }),
    ).rejects.toMatchObject({ status: 409, code: "email_taken" });
  });

  it("takes a password however the keyboard composed its letters, and stores it with argon2", async () => {
    const email = "composed@example.org";
    await visitor().call(signUp, { body: { email, password: "älgjakt på myren" } });
    await visitor().call(logIn, { body: { email, password: "älgjakt på myren".normalize("NFD") } });
    for (const { passwordHash } of await server.ctx.db.select().from(users))
      expect(passwordHash).toMatch(/^\$argon2id\$/);
  });

  it("names each faulty field", async () => {
    const failure = await visitor()
      .call(signUp, { body: { email: "nobody", password: "short" } })
      .catch((error) => error);
    expect(failure.status).toBe(400);
    expect(failure.details.map(({ field }) => field)).toEqual(["email", "password"]);
  });

  it("answers a wrong password and an unknown address alike", async () => {
    const { user } = await newPerson(server);
    const [wrong, unknown] = await Promise.all(
      [user.email, "unknown@example.org"].map((email) =>
        visitor()
          .call(logIn, { body: { email, password: "a guess" } })
          .catch((error) => error),
      ),
    );
    expect(wrong).toMatchObject({ status: 401, code: "wrong_credentials" });
    expect(unknown.message).toBe(wrong.message);
  });

  it("throttles guesses at one account, and lets its owner in later", async () => {
    const { email } = (await newPerson(server)).user;
    const guess = (password) =>
      visitor()
        .call(logIn, { body: { email, password } })
        .then(
          () => 200,
          (error) => error.status,
        );
    const statuses = await Promise.all(Array.from({ length: 55 }, () => guess("a guess")));
    expect(statuses.filter((status) => status === 429).length).toBeGreaterThanOrEqual(4);
    server.clock.advance(60_000);
    expect(await guess(PASSWORD)).toBe(200);
  });

  it("limits attempts by address, which a forwarding header cannot change", async () => {
    const strict = await startTestServer({ AUTH_ATTEMPTS_PER_MINUTE: "2" });
    const statuses = [];
    for (const claimed of ["192.0.2.1", "192.0.2.2", "192.0.2.3"]) {
      statuses.push(
        (
          await fetch(`${strict.url}/auth/login`, {
            method: "POST",
            headers: { "x-forwarded-for": claimed },
            body: "{}",
          })
        ).status,
      );
    }
    await strict.stop();
    expect(statuses).toEqual([400, 400, 429]);
  });
});

describe("tokens", () => {
  it("are good for one purpose each", async () => {
    const person = await newPerson(server);
    await expect(refresh(person.accessToken)).rejects.toMatchObject({ status: 401 });
    await expect(
      personOf(server, { ...person, accessToken: person.refreshToken }).call(getMe),
    ).rejects.toMatchObject({ status: 401 });
  });

  it("survive a lost reply to a refresh, and retire once a successor is used", async () => {
    const first = (await newPerson(server)).refreshToken;
    await refresh(first);
    server.clock.advance(30 * 86_400_000);
    const second = await refresh(first);
    await refresh(second.refreshToken);
    await expect(refresh(first)).rejects.toMatchObject({ code: "session_over" });
  });

  it("expire, and the client then refreshes once", async () => {
    const person = await newPerson(server);
    server.clock.advance(902_000);
    await expect(person.connect()).rejects.toMatchObject({ data: { error: "unauthorized" } });
    let renewals = 0;
    const client = (renew) =>
      createClient({
        baseUrl: server.url,
        token: () => person.accessToken,
        renewToken: () => (renewals++, renew()),
      });
    expect(
      (await client(async () => (await refresh(person.refreshToken)).accessToken).call(getMe)).id,
    ).toBe(person.id);
    await expect(client(async () => "still wrong").call(getMe)).rejects.toBeInstanceOf(CallFailure);
    expect(renewals).toBe(2);
  });

  it("are all revoked by signing out, which also cuts the socket", async () => {
    const person = await newPerson(server);
    const socket = await person.connect();
    await person.call(logOut, { body: person });
    await expect(person.call(getMe)).rejects.toMatchObject({ status: 401 });
    await expect(refresh(person.refreshToken)).rejects.toMatchObject({ status: 401 });
    await expect.poll(() => socket.connected).toBe(false);
  });

  it("outlive a restart, and are worthless on another installation", async () => {
    const person = await newPerson(server);
    await server.restart();
    expect((await person.call(getMe)).id).toBe(person.id);
    const other = await startTestServer();
    await expect(personOf(other, person).call(getMe)).rejects.toMatchObject({ status: 401 });
    await other.stop();
  });
});
