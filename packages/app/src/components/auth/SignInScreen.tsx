import { logIn, signUp } from "@hgm/shared/api/auth";
import { displayNameSchema, loginSchema, signupSchema } from "@hgm/shared/schemas/account";
import { router } from "expo-router";
import { type ReactElement, type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { useForm } from "../../hooks/use-form";
import { api } from "../../services/api";
import {
  chosenServer,
  SERVER_IS_FIXED,
  useChosenServer,
} from "../../services/session/server-address";
import { beginSession } from "../../services/session/sign-in";
import { useSession } from "../../stores/session";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { RowGroup } from "../ui/Card";
import { Field } from "../ui/Field";
import { Column } from "../ui/Layout";
import { FailedSheet, lazyPart } from "../ui/lazy-part";
import { ErrorBanner } from "../ui/Loaded";
import { Row } from "../ui/Row";
import { Segments } from "../ui/Segments";
import { Text } from "../ui/Text";
import { Welcome } from "./Welcome";

const ServerSheet = lazyPart(async () => (await import("./ServerSheet")).ServerSheet, FailedSheet);

/** The API lets the name be left out, but a team needs one to know who is where. */
const namedSignupSchema = signupSchema.extend({ displayName: displayNameSchema });

export function SignInScreen({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation("auth");
  const expired = useSession((state) => state.expired);
  const server = useChosenServer(chosenServer);
  const [mode, setMode] = useState<"signIn" | "signUp">("signIn");
  const [choosingServer, setChoosingServer] = useState(false);
  const [forgot, setForgot] = useState(false);
  const email = useRef<TextInput>(null);
  const password = useRef<TextInput>(null);
  const joining = mode === "signUp";

  const form = useForm({
    initial: { displayName: "", email: "", password: "" },
    schema: joining ? namedSignupSchema : loginSchema,
    submit: async (body) => beginSession(await api.call(joining ? signUp : logIn, { body })),
  });
  const submit = server ? form.submit : () => setChoosingServer(true);

  return (
    <Welcome testID="sign-in">
      {expired && <Banner tone="amber" message={t("expired")} />}
      {children}
      <Segments
        label={t("signIn")}
        testID="auth-mode"
        value={mode}
        onChange={setMode}
        options={[
          { value: "signIn", label: t("signIn") },
          { value: "signUp", label: t("signUp") },
        ]}
      />
      {joining && (
        <Field
          {...form.field("displayName")}
          label={t("name")}
          hint={t("nameHint")}
          testID="auth-name"
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="next"
          onSubmitEditing={() => email.current?.focus()}
        />
      )}
      <Field
        {...form.field("email")}
        ref={email}
        label={t("email")}
        testID="auth-email"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => password.current?.focus()}
      />
      <Field
        {...form.field("password")}
        ref={password}
        label={t("password")}
        hint={joining ? t("passwordHint") : undefined}
        testID="auth-password"
        secureTextEntry
        autoCapitalize="none"
        autoComplete={joining ? "new-password" : "current-password"}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <ErrorBanner error={form.failure} />
      <Button
        label={t(joining ? "createAccount" : "signIn")}
        testID="auth-submit"
        busy={form.busy}
        onPress={submit}
      />
      {!SERVER_IS_FIXED && (
        <RowGroup>
          <Row
            icon="server-outline"
            title={t("server.title")}
            subtitle={server || t("server.none")}
            onPress={() => setChoosingServer(true)}
          />
        </RowGroup>
      )}
      <Column gap="hair">
        {!joining && (
          <Button variant="ghost" label={t("forgot")} onPress={() => setForgot(!forgot)} />
        )}
        {!joining && forgot && (
          <Text variant="small" color="faint" center role="status">
            {t("forgotHelp")}
          </Text>
        )}
        <Button
          variant="ghost"
          icon="paw-outline"
          label={t("collar")}
          onPress={() => router.push("/collar")}
        />
      </Column>
      {choosingServer && <ServerSheet onClose={() => setChoosingServer(false)} />}
    </Welcome>
  );
}
