import { FormikProvider } from "formik";
import Users from "lucide-react-native/icons/users";
import type { PropsWithChildren } from "react";
import { Button } from "shared/components/Button";
import { DetailHeader } from "shared/components/DetailHeader";
import { FormScreen } from "shared/components/FormScreen";
import { FormTextField } from "shared/components/FormTextField";
import { Notice } from "shared/components/Notice";
import { PhotoField } from "shared/components/PhotoField";
import type { RequestForm } from "shared/hooks/use-request-form";
import { MAX_GROUP_TITLE_LENGTH, type GroupDetails } from "../utils/group-rules";

type Props = PropsWithChildren<{
  form: RequestForm<GroupDetails>;
  avatarId: string;
  title: string;
  submitLabel: string;
  onBack?: () => void;
}>;

export const GroupDetailsForm = ({
  form,
  avatarId,
  title,
  submitLabel,
  onBack,
  children
}: Props) => {
  const { values, isSubmitting, setFieldValue } = form.formik;
  return (
    <FormikProvider value={form.formik}>
      <FormScreen
        header={<DetailHeader title={title} onBack={onBack} />}
        footer={
          <>
            <Notice tone="error" message={form.formError} />
            <Button label={submitLabel} isBusy={isSubmitting} onPress={form.submit} />
          </>
        }
      >
        <PhotoField
          id={avatarId}
          name={values.title}
          icon={values.title.trim() ? undefined : Users}
          menuTitle="Group photo"
          value={values.photo}
          onChange={(photo) => setFieldValue("photo", photo)}
        />
        <FormTextField
          name="title"
          label="Group name"
          placeholder="Family, Book club, Work…"
          characterLimit={MAX_GROUP_TITLE_LENGTH}
          autoCapitalize="words"
          autoComplete="off"
          enterKeyHint="done"
          onSubmitEditing={form.submit}
        />
        {children}
      </FormScreen>
    </FormikProvider>
  );
};
