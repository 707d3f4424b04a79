Feature: Board

  Scenario: Offline post with a photo and a comment
    Given Ara and Bom have the board open
    When Ara posts with a photo and comments on that post in airplane mode
    And Ara reconnects
    Then Bom sees the post with its photo and its comment

  Scenario: Reported post
    Given Ara and Bom see Ara's post
    When Bom reports it
    And a manager hides it from the report queue
    Then the post leaves Bom's feed
    And Ara sees that it was hidden
