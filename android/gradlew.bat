@rem Runs the Gradle wrapper that comes with React Native, so that no jar is kept in the repository.
@call "%~dp0..\node_modules\@react-native\gradle-plugin\gradlew.bat" --project-dir "%~dp0." %*
