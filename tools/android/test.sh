#!/usr/bin/env bash
# Runs the JVM tests of the schedule package without Gradle or the Android SDK.
# Requires kotlinc and java on PATH, and JUnit 4 with Hamcrest in JUNIT_CLASSPATH,
# which defaults to the files of Debian's junit4 package.
set -euo pipefail

cd "$(dirname "$0")/../../android/app/src"

package_name=com.jumpwake.alarm.schedule
package_directory=java/${package_name//.//}
junit_classpath=${JUNIT_CLASSPATH:-/usr/share/java/junit4.jar:/usr/share/java/hamcrest.jar}
output_directory=$(mktemp -d)
trap 'rm -r "$output_directory"' EXIT

# The language version equals kotlinVersion in android/build.gradle.
kotlinc "main/$package_directory" "test/$package_directory" \
  -language-version 2.1 -Werror -include-runtime \
  -classpath "$junit_classpath" -d "$output_directory/tests.jar"

test_classes=()
for test_file in "test/$package_directory"/*Test.kt; do
  test_classes+=("$package_name.$(basename "$test_file" .kt)")
done

java -classpath "$output_directory/tests.jar:$junit_classpath" \
  org.junit.runner.JUnitCore "${test_classes[@]}"
