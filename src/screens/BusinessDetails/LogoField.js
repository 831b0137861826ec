import { settingsFieldSchemas } from '@dentwright/domain/settings/settingsKind.js';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Image, View } from 'react-native';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { FieldFrame } from '../../components/FieldFrame.js';
import { Row } from '../../components/Row.js';
import { createThemedStyles } from '../../components/theme/createThemedStyles.js';
import { useTheme } from '../../components/theme/useTheme.js';
import { PermissionDeniedError } from '../../services/interfaces.js';
import { useServices } from '../../services/ServicesContext.js';

export function LogoField({ form }) {
  const styles = useStyles();
  const { colors, sizes } = useTheme();
  const { links, photoPicker } = useServices();
  const { field } = useController({ control: form.control, name: 'logoDataUri' });
  const [pickError, setPickError] = useState(null);
  const isPermissionDenied = pickError instanceof PermissionDeniedError;

  async function pickLogo() {
    setPickError(null);
    try {
      const dataUri = await photoPicker.pickLogo();
      if (dataUri) field.onChange(settingsFieldSchemas.logoDataUri.parse(dataUri));
    } catch (error) {
      setPickError(error);
    }
  }

  return (
    <FieldFrame
      label="Logo"
      optional
      error={pickError && !isPermissionDenied ? describePickError(pickError) : undefined}
    >
      <Row gap="md" wrap>
        <View style={[styles.preview, field.value && styles.paper]}>
          {field.value ? (
            <Image
              alt="Your logo"
              aria-label="Your logo"
              source={{ uri: field.value }}
              resizeMode="contain"
              style={styles.logo}
            />
          ) : (
            <ImageIcon color={colors.outline} size={sizes.iconLg} />
          )}
        </View>
        <Button
          label={field.value ? 'Change logo' : 'Choose logo'}
          variant="secondary"
          compact
          onPress={pickLogo}
        />
        {field.value && (
          <Button
            label="Remove"
            aria-label="Remove logo"
            variant="dangerPlain"
            compact
            onPress={() => field.onChange(null)}
          />
        )}
      </Row>
      {isPermissionDenied && (
        <Banner
          message="Allow photo access in Settings to add a logo"
          actionLabel="Open Settings"
          onAction={links.openSettings}
        />
      )}
    </FieldFrame>
  );
}

function describePickError(error) {
  return error.issues?.[0].message ?? "That image couldn't be opened. Choose a PNG or JPEG.";
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  preview: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    backgroundColor: colors.fill,
    borderRadius: radii.md,
    borderWidth: sizes.hairline,
    borderColor: colors.divider,
  },
  paper: { backgroundColor: colors.paper },
  logo: { width: '100%', height: '100%' },
}));
