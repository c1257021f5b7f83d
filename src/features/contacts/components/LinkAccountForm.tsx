import { Formik, type FormikHelpers } from "formik";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import * as yup from "yup";
import { useDrawer } from "core/drawer";
import { spacing } from "core/theme";
import { getErrorMessage, useApiClient } from "shared/api";
import { searchProfiles } from "shared/api/generated";
import { Button } from "shared/components/Button";
import { FormTextField } from "shared/components/FormTextField";
import { PersonRow } from "shared/components/PersonRow";
import { TextButton } from "shared/components/TextButton";
import { createAccount } from "store/contacts/build-contacts";
import { updateContact } from "store/contacts/thunks";
import type { ContactAccount } from "store/contacts/types";
import { useAppDispatch, useAppSelector } from "store/hooks";
import { selectAccountId } from "store/session/selectors";

type Values = { email: string };

const schema = yup.object({
  email: yup.string().trim().required("Enter their email.").matches(/.@./, "Enter a full email.")
});

export const LinkAccountForm = ({ contactKey }: { contactKey: string }) => {
  const client = useApiClient();
  const dispatch = useAppDispatch();
  const { closeDrawer } = useDrawer();
  const ownId = useAppSelector(selectAccountId);
  const [account, setAccount] = useState<ContactAccount | null>(null);

  const findAccount = async ({ email }: Values, { setFieldError }: FormikHelpers<Values>) => {
    try {
      const { data } = await searchProfiles({ client, body: { query: email.trim() } });
      const profile = data.items.find(({ id }) => id !== ownId);
      if (profile) setAccount(createAccount(profile));
      else setFieldError("email", "No other account has this email.");
    } catch (error) {
      setFieldError("email", getErrorMessage(error));
    }
  };

  const linkAccount = () => {
    closeDrawer();
    dispatch(updateContact(contactKey, { linkedAccount: account, rejectedUserId: null }));
  };

  return (
    <Formik
      initialValues={{ email: "" }}
      validationSchema={schema}
      validateOnBlur={false}
      onSubmit={findAccount}
    >
      {({ submitForm, isSubmitting }) =>
        account ? (
          <>
            <PersonRow
              id={account.userId}
              name={account.name}
              photoPath={account.avatarPath}
              subtitle={account.maskedEmail}
              actions={<TextButton label="Change" size="small" onPress={() => setAccount(null)} />}
            />
            <View style={styles.form}>
              <Button label="Link account" onPress={linkAccount} />
            </View>
          </>
        ) : (
          <View style={styles.form}>
            <FormTextField
              name="email"
              label="Their email"
              hint="The address they use to sign in to Kithline."
              inputMode="email"
              autoCapitalize="none"
              autoComplete="off"
              autoCorrect={false}
              autoFocus
              enterKeyHint="search"
              onSubmitEditing={isSubmitting ? undefined : submitForm}
            />
            <Button label="Find account" isBusy={isSubmitting} onPress={submitForm} />
          </View>
        )
      }
    </Formik>
  );
};

const styles = StyleSheet.create({
  form: { gap: spacing.xl, paddingHorizontal: spacing.gutter, paddingTop: spacing.md }
});
