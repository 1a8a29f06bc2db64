import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { FontScaleLimit } from "./font-scale";
import { Subtitle } from "./Subtitle";
import { Text } from "./Text";
import { sizes } from "./theme";

const LONG_TITLE_LENGTH = 24;

/** The title of a screen or a sheet. A long one, such as a user's name for a strip, is set smaller. */
export function HeaderTitle({ title, subtitle }: { title: string; subtitle?: ReactNode }): ReactElement {
  return (
    <View style={styles.titles}>
      <FontScaleLimit>
        <Text variant={title.length > LONG_TITLE_LENGTH ? "heading" : "title"} role="heading" numberOfLines={3}>
          {title}
        </Text>
        <Subtitle>{subtitle}</Subtitle>
      </FontScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({ titles: { flex: 1, minHeight: sizes.touchTarget, justifyContent: "center" } });
